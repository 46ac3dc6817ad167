import { vinParams } from '@lotlamp/common/contract/basics.js';
import { marketValueQuery } from '@lotlamp/common/contract/valuations.js';

export async function valuationRoutes(app, { valuations }) {
    app.get(
        '/valuations/:vin',
        { schema: { params: vinParams, querystring: marketValueQuery } },
        ({ params, query, address }) =>
            valuations.getMarketValue({
                vin: params.vin,
                mileage: query.mileage,
                address,
            }),
    );

    app.get(
        '/valuations/:vin/depreciation',
        { schema: { params: vinParams } },
        ({ params, address }) =>
            valuations.getDepreciation({ vin: params.vin, address }),
    );
}
