import { assessmentReply } from '@lotlamp/common/contract/assessments.js';
import { errorReply } from '@lotlamp/common/contract/basics.js';
import {
    INSTALL_ID_HEADER,
    intentReply,
    receiptReply,
    unlocksReply,
} from '@lotlamp/common/contract/purchases.js';
import { reportReply } from '@lotlamp/common/contract/reports.js';
import {
    depreciationReply,
    marketValueReply,
} from '@lotlamp/common/contract/valuations.js';
import axios from 'axios';
import { AppError } from '../errors/app-error.js';

export const RELAY_TIMEOUT_MS = 30_000;

export function createRelayClient({ baseUrl }) {
    const http = axios.create({ baseURL: baseUrl, timeout: RELAY_TIMEOUT_MS });

    async function call(replySchema, request) {
        try {
            return replySchema.parse((await http.request(request)).data);
        } catch (cause) {
            throw new AppError(
                errorReply.safeParse(cause.response?.data).data?.code ??
                    'relay_unavailable',
                { cause },
            );
        }
    }

    return {
        getMarketValue({ vin, mileage }) {
            return call(marketValueReply, {
                url: `/valuations/${vin}`,
                params: { mileage },
            });
        },

        getDepreciation({ vin }) {
            return call(depreciationReply, {
                url: `/valuations/${vin}/depreciation`,
            });
        },

        createIntent(data) {
            return call(intentReply, {
                method: 'post',
                url: '/purchases/intents',
                data,
            });
        },

        verifyReceipt(data) {
            return call(receiptReply, {
                method: 'post',
                url: '/receipts/verify',
                data,
            });
        },

        listUnlocks({ installId }) {
            return call(unlocksReply, {
                url: '/unlocks',
                headers: { [INSTALL_ID_HEADER]: installId },
            });
        },

        getReport({ installId, vin }) {
            return call(
                reportReply.refine((report) => report.vin === vin),
                {
                    url: `/reports/${vin}`,
                    headers: { [INSTALL_ID_HEADER]: installId },
                },
            );
        },

        assess(data, { signal } = {}) {
            return call(assessmentReply(data.kind), {
                method: 'post',
                url: '/ai/assess',
                data,
                signal,
            });
        },
    };
}
