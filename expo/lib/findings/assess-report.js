import { findMileageDrop } from '@lotlamp/common/odometer.js';
import { formatCalendarDate } from '../format/dates.js';
import { formatCount, formatNumber } from '../format/numbers.js';
import { formatState } from '../format/states.js';
import { joinKnown, toSentenceCase } from '../format/text.js';
import { FLAG_GUIDANCE } from './flag-guidance.js';

function flag(kind, what, { state, date } = {}) {
    const circumstances = joinKnown(
        [formatState(state), date && formatCalendarDate(date)],
        ', ',
    );

    return {
        kind,
        text: circumstances ? `${what} (${circumstances}).` : `${what}.`,
    };
}

const DESCRIBE_RECORD = {
    brandRecords: (brand) =>
        flag(
            Object.hasOwn(FLAG_GUIDANCE, brand.group) ? brand.group : 'unknown',
            `Title brand: ${brand.name}`,
            brand,
        ),
    totalLossRecords: (record) =>
        flag('totalLoss', 'Total-loss or salvage record', record),
    theftRecords: (theft) =>
        flag(
            'theft',
            theft.recoveredOn
                ? 'Reported stolen, later recovered'
                : 'Reported stolen, no recovery on record',
            theft,
        ),
    lienRecords: (lien) =>
        flag('lien', `${toSentenceCase(lien.type ?? 'Lien')} record`, lien),
    accidentRecords: (accident) =>
        flag(
            'accident',
            joinKnown(
                ['Accident reported', accident.type?.toLowerCase()],
                ': ',
            ),
            accident,
        ),
    auctionRecords: (sale) =>
        flag(
            'auction',
            joinKnown(
                [
                    'Salvage auction',
                    joinKnown([sale.type, sale.damage], ', ')?.toLowerCase(),
                ],
                ': ',
            ),
            sale,
        ),
};

/** Null when the source did not cover this kind of record. */
function flagsIn(report, field, kinds) {
    return (
        report[field]
            ?.map(DESCRIBE_RECORD[field])
            .filter(({ kind }) => !kinds || kinds.includes(kind)) ?? null
    );
}

function statusOf(flags, isCovered) {
    if (flags?.length > 0) {
        return 'flag';
    }

    return isCovered ? 'pass' : 'noData';
}

function distinct(flags) {
    return [
        ...new Map(
            flags.filter(Boolean).map((found) => [found.text, found]),
        ).values(),
    ];
}

function section({ flags, isCovered, sources = [], sentences }) {
    const found = distinct(flags);
    const status = statusOf(found, isCovered);

    return {
        status,
        flags: found,
        sources,
        summary: status === 'flag' ? found[0].text : sentences[status],
    };
}

/** A section passes only when every one of its sources was covered and is empty. */
function sectionOfSources(flagsBySource, sentences) {
    const lists = Object.values(flagsBySource);
    const sources = Object.entries(flagsBySource).map(([name, flags]) => ({
        name,
        status: statusOf(flags, flags !== null),
    }));

    return section({
        flags: lists.flat(),
        isCovered: !lists.includes(null),
        sources,
        sentences,
    });
}

function describeDrop({ from, to }) {
    const [fromYear, toYear] = [from.date.slice(0, 4), to.date.slice(0, 4)];
    const when =
        fromYear === toYear
            ? `in ${toYear}`
            : `between ${fromYear} and ${toYear}`;

    return `The reading fell from ${formatNumber(from.miles)} to ${formatNumber(to.miles)} miles ${when}`;
}

function assessOdometer(report, dashMiles) {
    const readings = report.odometerReadings;
    const drop = readings && findMileageDrop(readings);
    const brands = flagsIn(report, 'brandRecords', ['rollback', 'odometer']);
    const highest = readings?.length
        ? Math.max(...readings.map(({ miles }) => miles))
        : null;
    const days = new Set(readings?.map(({ date }) => date).filter(Boolean));
    const isUnexplained = report.rollbackSuspected && !drop && !brands?.length;

    return section({
        flags: [
            drop && flag('rollback', describeDrop(drop)),
            brands,
            isUnexplained &&
                flag('rollback', 'The records provider suspects a rollback'),
            dashMiles &&
                dashMiles < highest &&
                flag(
                    'dash',
                    `The dash shows ${formatNumber(dashMiles)} miles, but a record shows ${formatNumber(highest)}`,
                ),
        ].flat(),
        isCovered: days.size >= 2 && brands !== null,
        sentences: {
            pass: `No records found of a drop in mileage. The last reading is ${formatNumber(highest)} miles.`,
            noData:
                days.size < 2
                    ? 'Too few odometer readings to check for a rollback.'
                    : 'Odometer brands were not available to check.',
        },
    });
}

function assessOwnership(report) {
    const events = report.ownershipEvents;
    const brands = flagsIn(report, 'brandRecords', ['use']);

    return section({
        flags: [brands].flat(),
        isCovered: events?.length > 0 && brands !== null,
        sentences: {
            pass: `${formatCount(events?.length, 'title event')} on file. No records found of taxi, police or rental use.`,
            noData: 'Ownership records were missing or incomplete.',
        },
    });
}

/** The four sections, each `flag`, `pass` or `noData`. What the dash shows can raise a flag but never earn a pass. */
export function assessReport(report, { dashMiles = null } = {}) {
    return {
        title: sectionOfSources(
            {
                'Title brands': flagsIn(report, 'brandRecords'),
                'Total loss and salvage': flagsIn(report, 'totalLossRecords'),
                Theft: flagsIn(report, 'theftRecords'),
                Liens: flagsIn(report, 'lienRecords'),
            },
            {
                pass: 'No title brand, total-loss, theft or lien records found.',
                noData: 'Some title records were not available to check.',
            },
        ),
        odometer: assessOdometer(report, dashMiles),
        accident: sectionOfSources(
            {
                'Accident reports': flagsIn(report, 'accidentRecords'),
                'Salvage auctions': flagsIn(report, 'auctionRecords'),
                'Damage brands': flagsIn(report, 'brandRecords', [
                    'salvage',
                    'flood',
                    'damage',
                    'unknown',
                ]),
                'Total loss': flagsIn(report, 'totalLossRecords'),
            },
            {
                pass: 'No accident records found. Many collisions are never reported.',
                noData: 'Some accident records were not available to check.',
            },
        ),
        ownership: assessOwnership(report),
    };
}

/** A record that flags two sections is listed once. */
export function listFlags(sections) {
    return distinct(Object.values(sections).flatMap(({ flags }) => flags));
}
