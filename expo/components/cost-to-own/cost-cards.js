import { View } from 'react-native';
import {
    formatDollars,
    formatDollarsAndCents,
    formatThousands,
} from '../../lib/format/numbers.js';
import { AmountField } from '../design-system/amount-field.js';
import { Card } from '../design-system/card.js';
import { Choice } from '../design-system/choice.js';
import { Fact } from '../design-system/fact.js';
import { Grid } from '../design-system/grid.js';
import {
    CHART_HEIGHT,
    ChartLegend,
    LineChart,
} from '../design-system/line-chart.js';
import { Footnote, Text } from '../design-system/text.js';

const COST = { name: 'Cumulative cost', tone: 'brand' };
const RESALE = { name: 'Resale value', tone: 'muted', isDashed: true };
const ENERGIES = [
    { value: false, label: 'Gas or diesel' },
    { value: true, label: 'Electric' },
];

function CostChart({ price, yearly }) {
    const series = [
        {
            ...COST,
            points: [
                [0, 0],
                ...yearly.map(({ year, cumulativeCost }) => [
                    year,
                    cumulativeCost,
                ]),
            ],
        },
        {
            ...RESALE,
            points: [
                [0, price],
                ...yearly.map(({ year, resale }) => [year, resale]),
            ],
        },
    ];

    return (
        <LineChart
            label="Chart of cumulative cost and resale value, as in the table below"
            series={series}
            formatX={(year) => (year === 0 ? 'Now' : `Yr ${year}`)}
            formatY={(dollars) => `$${formatThousands(dollars)}`}
        />
    );
}

/** Keeps its height without an estimate, so that the fields below stay put while one is being edited. */
export function CostResultCard({ form: { estimate, assumptions } }) {
    return (
        <Card>
            <View className="flex-row flex-wrap gap-x-8 gap-y-2">
                <Fact
                    name="Total cost"
                    variant="figure"
                    unknown="—"
                    value={estimate && formatDollars(estimate.totalCost)}
                />
                <Fact
                    name="Cost per mile"
                    variant="figure"
                    unknown="—"
                    value={
                        estimate && formatDollarsAndCents(estimate.costPerMile)
                    }
                />
            </View>
            {estimate ? (
                <CostChart price={assumptions.price} yearly={estimate.yearly} />
            ) : (
                <View
                    className="justify-center rounded-xl bg-page p-4"
                    style={{ minHeight: CHART_HEIGHT }}
                >
                    <Footnote className="text-center">
                        Fill in every figure below to see the cost.
                    </Footnote>
                </View>
            )}
            <ChartLegend series={[COST, RESALE]} />
        </Card>
    );
}

export function AssumptionsCard({
    form: { field, isElectric, setIsElectric },
}) {
    return (
        <Card title="Assumptions">
            <Footnote>
                The price starts as the asking price or the market value, if
                known. The rest are rough typical figures: change them to yours.
            </Footnote>
            <Choice
                label="Runs on"
                options={ENERGIES}
                value={isElectric}
                onChange={setIsElectric}
            />
            <AmountField
                label="Purchase price"
                prefix="$"
                {...field('price')}
            />
            <Grid>
                <AmountField label="Years" unit="1–10" {...field('years')} />
                <AmountField
                    label="Miles per year"
                    {...field('milesPerYear')}
                />
                <AmountField
                    label={isElectric ? 'MPGe' : 'MPG'}
                    {...field('mpg')}
                />
                <AmountField
                    label={isElectric ? 'Electricity price' : 'Fuel price'}
                    prefix="$"
                    unit={isElectric ? '/kWh' : '/gal'}
                    {...field('fuelPrice')}
                />
                <AmountField
                    label="Insurance per year"
                    prefix="$"
                    {...field('insurance')}
                />
                <AmountField
                    label="Maintenance per year"
                    prefix="$"
                    {...field('maintenance')}
                />
            </Grid>
        </Card>
    );
}

function TableRow({ cells: [first, ...others], cellRole, ...type }) {
    return (
        <View role="row" className="flex-row gap-2 border-b border-line py-2">
            <Text role={cellRole} className="min-w-10" {...type}>
                {first}
            </Text>
            {others.map((cell, index) => (
                <Text
                    key={index}
                    role={cellRole}
                    className="flex-1 text-right"
                    {...type}
                >
                    {cell}
                </Text>
            ))}
        </View>
    );
}

export function YearsCard({ estimate, depreciation }) {
    const isProviderUnasked =
        depreciation && !depreciation.value && !depreciation.isLoading;

    return (
        <Card title="Year by year">
            <View role="table" aria-label="Cost by year">
                <TableRow
                    cellRole="columnheader"
                    variant="caption"
                    tone="muted"
                    cells={['Year', COST.name, RESALE.name]}
                />
                {estimate.yearly.map(({ year, cumulativeCost, resale }) => (
                    <TableRow
                        key={year}
                        cellRole="cell"
                        variant="code"
                        cells={[
                            year,
                            formatDollars(cumulativeCost),
                            formatDollars(resale),
                        ]}
                    />
                ))}
            </View>
            <Fact
                name="Fuel per year"
                variant="plate"
                value={formatDollars(estimate.fuelPerYear)}
            />
            <Footnote>
                {estimate.usesProviderResale
                    ? "Resale uses VinAudit's yearly depreciation for this model, then 15% a year."
                    : 'Resale assumes a loss of 15% a year.'}
                {isProviderUnasked
                    ? " Figures for this model couldn't be fetched."
                    : null}
            </Footnote>
            <Footnote>
                The total is lost value, fuel, insurance and maintenance. It
                leaves out tax, fees, interest and repairs.
            </Footnote>
        </Card>
    );
}
