import axios from 'axios';
import { AppError, rethrowAs } from '../errors/app-error.js';
import { normalizeDecode } from './normalize-decode.js';

const TIMEOUT_MS = 20_000;
const THROTTLED_STATUSES = [403, 429];
const NO_MATCH_STATUS = 400;

/** Anything but a whole, well-formed list is a failure, so that it can never read as an empty one. */
function readRows({ status, data }, requiredField) {
    if (status !== 200 && status !== NO_MATCH_STATUS) {
        throw new AppError(
            THROTTLED_STATUSES.includes(status)
                ? 'nhtsa_busy'
                : 'nhtsa_unavailable',
        );
    }

    // Each of NHTSA's services has its own letter case for these keys.
    const rows = data?.Results ?? data?.results;
    const count = data?.Count ?? data?.count;
    const message = data?.Message ?? data?.message;
    const isNoMatch =
        rows?.length === 0 &&
        count === 0 &&
        /returned successfully/i.test(message);
    const isMatch = status === 200 && rows?.length > 0;

    if (
        !Array.isArray(rows) ||
        !(isMatch || isNoMatch) ||
        rows.some((row) => !row?.[requiredField])
    ) {
        throw new AppError('nhtsa_unreadable');
    }

    return rows;
}

export function createNhtsaClient({
    decoderUrl,
    safetyUrl,
    timeoutMs = TIMEOUT_MS,
}) {
    const http = axios.create({
        timeout: timeoutMs,
        validateStatus: null,
        paramsSerializer: { encode: encodeURIComponent },
    });

    async function getRows(url, requiredField, params) {
        return readRows(
            await http
                .get(url, { params })
                .catch(rethrowAs('nhtsa_unreachable')),
            requiredField,
        );
    }

    function ratingsUrl({ year, make }) {
        return `${safetyUrl}/SafetyRatings/modelyear/${year}/make/${encodeURIComponent(make)}`;
    }

    return {
        async decodeVin(vin) {
            const [row] = await getRows(
                `${decoderUrl}/api/vehicles/DecodeVinValues/${vin}`,
                'ErrorCode',
                { format: 'json' },
            );

            if (!row) {
                throw new AppError('nhtsa_unreadable');
            }

            return normalizeDecode(row);
        },

        /** The names that a make's `recalls`, `complaints` or `ratings` are filed under. */
        async listModelNames({ topic, year, make }) {
            if (topic === 'ratings') {
                return (await getRows(ratingsUrl({ year, make }), 'Model')).map(
                    (row) => String(row.Model),
                );
            }

            const issueType = topic === 'recalls' ? 'r' : 'c';
            const rows = await getRows(
                `${safetyUrl}/products/vehicle/models`,
                'model',
                { modelYear: year, make, issueType },
            );

            return rows.map((row) => String(row.model));
        },

        listRecalls({ year, make, model }) {
            return getRows(
                `${safetyUrl}/recalls/recallsByVehicle`,
                'NHTSACampaignNumber',
                { make, model, modelYear: year },
            );
        },

        listComplaints({ year, make, model }) {
            return getRows(
                `${safetyUrl}/complaints/complaintsByVehicle`,
                'odiNumber',
                { make, model, modelYear: year },
            );
        },

        listRatedVariants({ year, make, model }) {
            return getRows(
                `${ratingsUrl({ year, make })}/model/${encodeURIComponent(model)}`,
                'VehicleId',
            );
        },

        listRatings(variantId) {
            return getRows(
                `${safetyUrl}/SafetyRatings/VehicleId/${encodeURIComponent(variantId)}`,
                'VehicleId',
            );
        },
    };
}

export const NHTSA_URLS = {
    decoderUrl: 'https://vpic.nhtsa.dot.gov',
    safetyUrl: 'https://api.nhtsa.gov',
};
