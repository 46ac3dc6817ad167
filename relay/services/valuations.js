import { roundMileage } from '@lotlamp/common/contract/valuations.js';
import { createSingleFlight } from './single-flight.js';

export function createValuationService({ database, budget, valuer }) {
    const once = createSingleFlight();

    // "No value for this car" is an answer and is kept. A spent budget or an outage throws, and is not.
    async function fetchAndKeep({ key, address, askProvider }) {
        await budget.spend('DAILY_VALUATIONS', address);
        const reply = {
            ...(await askProvider()),
            fetchedAt: new Date().toISOString(),
        };

        await database.valuations.save(key, reply);

        return reply;
    }

    async function lookUp(lookup) {
        const findFresh = () => database.valuations.findFresh(lookup.key);

        // The second look catches a run that ended while the first was on its way back.
        return (
            (await findFresh()) ??
            once(
                lookup.key,
                async () => (await findFresh()) ?? fetchAndKeep(lookup),
            )
        );
    }

    return {
        getMarketValue({ vin, mileage, address }) {
            const rounded = mileage && roundMileage(mileage);

            return lookUp({
                key: `${vin}:value:${rounded ?? 'average'}`,
                address,
                askProvider: async () => ({
                    marketValue: await valuer.fetchMarketValue({
                        vin,
                        mileage: rounded,
                    }),
                }),
            });
        },

        getDepreciation({ vin, address }) {
            return lookUp({
                key: `${vin}:depreciation`,
                address,
                askProvider: async () => ({
                    yearlyDepreciation: await valuer.fetchDepreciation({ vin }),
                }),
            });
        },
    };
}
