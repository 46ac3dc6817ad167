import { findSampleCar, SAMPLE_CARS } from '../../sample-cars/sample-cars.js';

const SUCCESS = 'Results returned successfully';
const cars = Object.values(SAMPLE_CARS).filter(({ decode }) => decode.Model);

const filedName = (car) => car.filedAs ?? car.decode.Model.toUpperCase();

export async function nhtsaStandIn(app) {
    /** Answers for the years and makes of the sample cars. To any other it is down, never empty. */
    function route(
        path,
        { keys: [countKey, messageKey, rowsKey], emptyStatus = 200 },
        listRows,
    ) {
        app.get(path, ({ params, query }, reply) => {
            const { modelYear, make, model, vin, id } = { ...query, ...params };
            const car =
                findSampleCar(vin) ??
                cars.find(({ decode, ratings }) =>
                    id
                        ? ratings?.some(
                              ({ VehicleId }) => VehicleId === Number(id),
                          )
                        : decode.ModelYear === modelYear &&
                          decode.Make === make.toUpperCase(),
                );

            if (!car) {
                return reply
                    .code(503)
                    .type('text/html')
                    .send('<h1>Service Unavailable</h1>');
            }

            const rows =
                (model && model.toUpperCase() !== filedName(car)
                    ? null
                    : listRows(car, id)) ?? [];

            return reply.code(rows.length > 0 ? 200 : emptyStatus).send({
                [countKey]: rows.length,
                [messageKey]: SUCCESS,
                [rowsKey]: rows,
            });
        });
    }

    const capitals = { keys: ['Count', 'Message', 'Results'] };
    const lowerCase = {
        keys: ['count', 'message', 'results'],
        emptyStatus: 400,
    };
    const ratings = '/SafetyRatings/modelyear/:modelYear/make/:make';

    route('/api/vehicles/DecodeVinValues/:vin', capitals, (car) => [
        car.decode,
    ]);
    route('/products/vehicle/models', lowerCase, (car) => [
        { model: filedName(car) },
    ]);
    route(
        '/recalls/recallsByVehicle',
        { keys: ['Count', 'Message', 'results'], emptyStatus: 400 },
        (car) => car.recalls,
    );
    route(
        '/complaints/complaintsByVehicle',
        lowerCase,
        (car) => car.complaints,
    );
    route(
        ratings,
        capitals,
        (car) => car.ratings && [{ Model: filedName(car), VehicleId: 0 }],
    );
    route(`${ratings}/model/:model`, capitals, (car) =>
        car.ratings?.map(({ VehicleId, VehicleDescription }) => ({
            VehicleId,
            VehicleDescription,
        })),
    );
    route('/SafetyRatings/VehicleId/:id', capitals, (car, id) =>
        car.ratings.filter(({ VehicleId }) => VehicleId === Number(id)),
    );
}
