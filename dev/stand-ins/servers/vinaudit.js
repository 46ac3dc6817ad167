import { randomUUID } from 'node:crypto';
import { findSampleCar } from '../../sample-cars/sample-cars.js';
import { valueAtMileage } from '../../sample-cars/value-at-mileage.js';

export const VINAUDIT_LOGIN = {
    key: 'sample-key',
    user: 'sample-user',
    pass: 'sample-password',
};

const refusal = (error) => ({ success: false, error });

/** `billedIds` collects the report ids that the reseller would charge for. */
export async function vinauditStandIn(app, { billedIds }) {
    const failedIds = new Set();

    function route(path, credentials, answer) {
        app.post(path, ({ body }) =>
            credentials.every((name) => body[name] === VINAUDIT_LOGIN[name])
                ? answer(findSampleCar(body.vin), body)
                : refusal('unauthorized_request'),
        );
    }

    route('/query', ['key', 'user', 'pass'], (car, { vin }) =>
        car?.history
            ? { success: true, error: '', vin, id: `${vin}.${randomUUID()}` }
            : refusal('no_records'),
    );

    route('/pullreport', ['key', 'user', 'pass'], (car, { vin, id }) => {
        if (!id?.startsWith(vin)) {
            return refusal('unexpected_input');
        }

        if (car.failsFirstPull && !failedIds.has(id)) {
            failedIds.add(id);

            return refusal('incomplete_report');
        }

        billedIds.add(id);

        return { success: true, error: '', vin, id, ...car.history };
    });

    route('/marketvalue', ['key'], (car, { mileage }) =>
        car?.value
            ? { success: true, ...valueAtMileage(car, mileage) }
            : refusal('no_data'),
    );

    route('/ownershipcost', ['key'], (car) =>
        car?.depreciation
            ? { success: true, depreciation_cost: car.depreciation }
            : refusal('no_data'),
    );
}
