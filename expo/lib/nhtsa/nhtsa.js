import { createNhtsaClient } from './client.js';
import { findComplaints } from './complaints.js';
import { listMakeNames } from './name-parts.js';
import { findRatings } from './ratings.js';
import { findRecalls } from './recalls.js';

const NAME_LIST_LIFETIME_MS = 60_000;

/** A list that was asked for ahead of time is still there when the search wants it. A failure is not kept. */
function rememberBriefly(listModelNames) {
    const lists = new Map();

    return (request) => {
        const key = [request.topic, request.year, request.make].join();

        if (!(Date.now() - lists.get(key)?.askedAt < NAME_LIST_LIFETIME_MS)) {
            const names = listModelNames(request);

            lists.set(key, { names, askedAt: Date.now() });
            names.catch(() => lists.delete(key));
        }

        return lists.get(key).names;
    };
}

/** What the app asks of NHTSA. Every question names its car by `vin`. */
export function createNhtsa(urls) {
    const client = createNhtsaClient(urls);
    const nhtsa = {
        ...client,
        listModelNames: rememberBriefly(client.listModelNames),
    };
    const searches = {
        recalls: findRecalls,
        complaints: findComplaints,
        ratings: findRatings,
    };

    return {
        decode: ({ vin }) => client.decodeVin(vin),

        /** `isDecoded` is false when `vehicle` is only the on-device table's name for the car. */
        search: ({ topic, vehicle, isDecoded, known }) =>
            searches[topic]({ nhtsa, vehicle, isDecoded, known }),

        /** Starts on the names that a search will need, so that they travel beside the decode. */
        prepareSearch({ topic, vehicle }) {
            listMakeNames(vehicle).forEach((make) =>
                nhtsa.listModelNames({ topic, year: vehicle.year, make }),
            );
        },
    };
}
