import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatDollars } from '../../lib/format/numbers.js';
import { checkPrice } from '../../lib/pricing/price-check.js';
import {
    AMOUNT_RULES,
    readAmount,
    writeAmount,
} from '../../lib/pricing/read-amount.js';
import { useSavePriceCheck } from '../../queries/car.js';
import { useMarketValue } from '../../queries/valuations.js';
import { AmountField } from '../design-system/amount-field.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Grid } from '../design-system/grid.js';
import { Footnote, Text } from '../design-system/text.js';
import { Screen } from '../root/screen.js';
import { CarHeading } from '../vehicle/car-heading.js';
import { LookupState } from '../vehicle/lookup-state.js';
import {
    NoMarketValue,
    ValueRange,
    ValueSource,
} from '../vehicle/value-range.js';
import { PriceResult } from './price-result.js';

function usePriceForm({ entry, priceChecks: [latest] }) {
    const knownMileage = latest?.mileage ?? entry?.dashMiles ?? null;
    const [priceText, setPriceText] = useState(writeAmount(entry?.askingPrice));
    const [mileageText, setMileageText] = useState(writeAmount(knownMileage));
    const [mileage, setMileage] = useState(knownMileage);
    const price = readAmount(priceText, AMOUNT_RULES.price);
    const typedMileage = readAmount(mileageText, AMOUNT_RULES.mileage, {
        isOptional: true,
    });

    // Every mileage is a billed call, so it counts only once the buyer has finished typing it.
    const commitMileage = () =>
        typedMileage.problem || setMileage(typedMileage.value);

    return {
        askingPrice: price.value,
        mileage,
        isMileageSettled:
            !typedMileage.problem && typedMileage.value === mileage,
        priceField: {
            value: priceText,
            onChangeText: setPriceText,
            problem: price.problem,
        },
        mileageField: {
            value: mileageText,
            onChangeText: setMileageText,
            problem: typedMileage.problem,
            onBlur: commitMileage,
        },
    };
}

export function PriceCheckScreen({ car }) {
    const form = usePriceForm(car);
    const { askingPrice, mileage } = form;
    const valuation = useMarketValue(car.vin, mileage);
    const save = useSavePriceCheck(car.vin);
    const marketValue = valuation.value?.marketValue;
    const check =
        marketValue && askingPrice
            ? {
                  ...checkPrice({ askingPrice, marketMean: marketValue.mean }),
                  mileage,
              }
            : null;
    const isSaved =
        Boolean(check) &&
        ['askingPrice', 'mileage', 'marketMean'].every(
            (field) => car.priceChecks[0]?.[field] === check[field],
        ) &&
        car.entry.askingPrice === askingPrice;

    if (marketValue === null && mileage === null) {
        return (
            <Screen title="Price Check">
                <CarHeading car={car} isCompact />
                <NoMarketValue />
                <Footnote>
                    Price Check needs a market value to compare with. Look at
                    listings of the same model and year instead.
                </Footnote>
            </Screen>
        );
    }

    const action = form.isMileageSettled ? (
        <Button
            icon={isSaved ? 'check' : undefined}
            isDisabled={!check || isSaved}
            isBusy={save.isPending}
            onPress={() => save.run(check)}
        >
            {isSaved ? 'Saved with this car' : 'Save check'}
        </Button>
    ) : (
        <Button onPress={Keyboard.dismiss}>Use this mileage</Button>
    );

    return (
        <Screen
            title="Price Check"
            footer={
                <>
                    <ErrorNotice error={save.error} />
                    {action}
                </>
            }
        >
            <CarHeading car={car} isCompact />
            <Grid>
                <AmountField
                    label="Asking price"
                    prefix="$"
                    {...form.priceField}
                />
                <AmountField
                    label="Mileage (optional)"
                    unit="mi"
                    {...form.mileageField}
                />
            </Grid>
            <Card>
                <LookupState
                    lookup={valuation}
                    subject="market value"
                    failure="Price Check needs a market value"
                    shape="figure"
                >
                    {(reply) =>
                        marketValue ? (
                            <>
                                {check ? (
                                    <PriceResult
                                        check={check}
                                        report={car.report}
                                    />
                                ) : (
                                    <Text>
                                        Enter the asking price to compare it
                                        with the market.
                                    </Text>
                                )}
                                <ValueRange
                                    marketValue={marketValue}
                                    askingPrice={askingPrice}
                                />
                                <Text variant="small">
                                    Market mean{' '}
                                    {formatDollars(marketValue.mean)}. Within 5%
                                    of it is fair.
                                </Text>
                                <ValueSource {...reply} />
                            </>
                        ) : (
                            <NoMarketValue />
                        )
                    }
                </LookupState>
            </Card>
        </Screen>
    );
}
