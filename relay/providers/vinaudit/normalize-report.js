import { findMileageDrop } from '@lotlamp/common/odometer.js';
import * as z from 'zod';
import { describeBrand } from './brand-codes.js';

const MILES_PER_KILOMETRE = 0.621371;
const PLACEHOLDER_READING = 999_999;
const READING = /^(\d[\d,]*(?:\.\d+)?) *(m|mi|miles|k|km)? *(?:\(actual\))?$/i;
const calendarDate = z.iso.date().nullable().catch(null);

function readText(value) {
    return ['string', 'number'].includes(typeof value)
        ? String(value).trim() || null
        : null;
}

function readDate(value) {
    return calendarDate.parse(readText(value)?.slice(0, 10));
}

/** Zeros, nines, "EXEMPT" and "NOT ACTUAL" are no readings: taken literally they would allege a rollback. */
function readMiles(...parts) {
    const match = parts.map(readText).filter(Boolean).join(' ').match(READING);
    const reading = match && Number(match[1].replaceAll(',', ''));

    if (!(reading >= 1 && reading < PLACEHOLDER_READING)) {
        return null;
    }

    return Math.round(
        reading * (/^k/i.test(match[2]) ? MILES_PER_KILOMETRE : 1),
    );
}

function oldestFirst(records) {
    const distinct = new Map(
        records.map((record) => [JSON.stringify(record), record]),
    );

    return [...distinct.values()].sort(
        (one, other) => new Date(one.date) - new Date(other.date),
    );
}

/** Null unless the reply has one of these lists. A row that cannot be read is still a record. */
function readRecords(lists, readRow) {
    const present = lists.filter(Array.isArray);

    if (present.length === 0) {
        return null;
    }

    return oldestFirst(
        present
            .flat()
            .map(Object)
            .flatMap((row) => {
                const record = readRow(row);

                return record ? { date: readDate(row.date), ...record } : [];
            }),
    );
}

function readBrand(row) {
    const brand = describeBrand({
        code: readText(row.brand_code),
        title: readText(row.brand_title),
    });

    return brand && { ...brand, state: readText(row.brander_code) };
}

function readOdometer(row) {
    const isTitle = 'meter' in row;
    const miles = isTitle
        ? readMiles(row.meter, row.meter_unit)
        : readMiles(row.milage ?? row.odometer);

    return miles && { miles, source: isTitle ? 'Title' : 'Auction' };
}

/** Only the fields named here are kept. Adverts, which can name a private seller, are dropped whole. */
export function normalizeReport(reply) {
    // The reseller says that there is an adverse record, yet lists none.
    const isWithheld =
        reply.clean === false &&
        [reply.checks, reply.jsi, reply.salvage].every((rows) => !rows?.length);
    const brandRecords = isWithheld
        ? null
        : readRecords([reply.checks], readBrand);
    const totalLossRecords = readRecords([reply.jsi], (row) => ({
        type: readText(row.record_type),
        source: readText(row.brander_name),
    }));
    const odometerReadings = readRecords(
        [reply.titles, reply.salvage],
        readOdometer,
    );
    const hasBrand = (group) =>
        Boolean(brandRecords?.some((brand) => brand.group === group));
    const isSalvage = hasBrand('salvage') || totalLossRecords?.length > 0;

    return {
        titleBrands: brandRecords && [
            ...new Set(brandRecords.map(({ name }) => name)),
        ],
        salvage: isSalvage || (brandRecords && totalLossRecords ? false : null),
        rollbackSuspected:
            hasBrand('rollback') ||
            (odometerReadings && findMileageDrop(odometerReadings) !== null),
        brandRecords,
        totalLossRecords,
        odometerReadings,
        theftRecords: readRecords(
            [reply.thefts, reply.canada_thefts],
            (row) => ({
                state: readText(row.theft_reported_state),
                recoveredOn: readDate(row.date_of_recovery),
            }),
        ),
        lienRecords: readRecords([reply.lie, reply.lien], (row) => ({
            type: readText(row.record_type),
        })),
        accidentRecords: readRecords([reply.accidents], (row) => ({
            type: readText(row.manner_of_collision),
            source: readText(row.source_name),
        })),
        auctionRecords: readRecords([reply.salvage], (row) => ({
            type: readText(row.loss_type),
            damage:
                [row.primary_damage, row.secondary_damage]
                    .map(readText)
                    .filter(Boolean)
                    .join(' and ') || null,
        })),
        ownershipEvents: readRecords([reply.titles], (row) => ({
            state: readText(row.state),
            type: [true, 'true'].includes(row.current)
                ? 'Current title issued'
                : 'Title issued',
        })),
    };
}
