import { toSentenceCase } from '../format/text.js';
import { askUnderEveryName, PASSING_GAPS } from './ask-under-every-name.js';
import { readDayFirstDate, readText } from './wire-values.js';

function normalizeRecall(row) {
    const campaignNumber = String(row.NHTSACampaignNumber);
    const component = readText(row.Component);

    return {
        campaignNumber,
        component:
            component && toSentenceCase(component.replace(/ ?: ?/g, ': ')),
        summary: readText(row.Summary),
        consequence: readText(row.Consequence),
        remedy: readText(row.Remedy),
        reportDate: readDayFirstDate(row.ReportReceivedDate),
        doNotDrive: row.parkIt === true,
        parkOutside: row.parkOutSide === true,
        isForAddOnPart: campaignNumber[2] !== 'V',
    };
}

function byUrgencyThenDate(one, other) {
    return (
        other.doNotDrive - one.doNotDrive ||
        other.parkOutside - one.parkOutside ||
        new Date(other.reportDate) - new Date(one.reportDate)
    );
}

/** `known` is the result of an earlier check: a patchy answer must not hide one of its recalls. */
export async function findRecalls(search) {
    const { nhtsa, known } = search;
    const { rows, gap } = await askUnderEveryName(search, {
        topic: 'recalls',
        ask: nhtsa.listRecalls,
        idField: 'NHTSACampaignNumber',
    });
    const found = rows.map(normalizeRecall);
    const isMissing = (known) =>
        found.every(
            ({ campaignNumber }) => campaignNumber !== known.campaignNumber,
        );
    const kept =
        known && PASSING_GAPS.includes(gap)
            ? known.recalls.filter(isMissing)
            : [];

    return { recalls: [...found, ...kept].sort(byUrgencyThenDate), gap };
}
