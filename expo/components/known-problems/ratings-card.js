import { useState } from 'react';
import { View } from 'react-native';
import { useRatings } from '../../queries/safety.js';
import { Badge } from '../design-system/badge.js';
import { Card } from '../design-system/card.js';
import { Choice } from '../design-system/choice.js';
import { Icon } from '../design-system/icon.js';
import { Footnote, Text } from '../design-system/text.js';
import { LookupState } from '../vehicle/lookup-state.js';

function Stars({ name, stars }) {
    return (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text>{name}</Text>
            {stars ? (
                <View
                    accessible
                    role="img"
                    aria-label={`${name}: ${stars} of 5 stars`}
                    className="flex-row items-center gap-0.5"
                >
                    {[1, 2, 3, 4, 5].map((star) => (
                        <Icon
                            key={star}
                            name="star"
                            size={18}
                            tone={star <= stars ? 'brand' : 'outline'}
                            isFilled={star <= stars}
                        />
                    ))}
                    <Text variant="code" className="ml-1.5">
                        {stars}/5
                    </Text>
                </View>
            ) : (
                <Badge icon="unknown">Not rated</Badge>
            )}
        </View>
    );
}

function Ratings({ variants, matchingId, gap }) {
    const [chosenId, setChosenId] = useState(null);
    const shown = variants.find(({ id }) => id === (chosenId ?? matchingId));

    if (variants.length === 0) {
        return (
            <Text>
                {gap
                    ? "Couldn't check ratings."
                    : 'No crash test found for this model year. NHTSA does not test every model.'}
            </Text>
        );
    }

    return (
        <>
            {shown ? (
                shown.tests.map((test) => <Stars key={test.name} {...test} />)
            ) : (
                <Text>
                    NHTSA rates each body and drive separately. Choose the one
                    that fits this car.
                </Text>
            )}
            <Text variant="caption" tone="muted" className="mt-2">
                Version tested
            </Text>
            <Choice
                label="Version tested"
                options={variants.map(({ id, description }) => ({
                    value: id,
                    label: description,
                }))}
                value={shown?.id}
                onChange={setChosenId}
            />
            <Footnote>
                Tests became stricter in 2011, so stars from before and after
                don't compare.
            </Footnote>
        </>
    );
}

export function RatingsCard({ car }) {
    return (
        <Card title="Crash tests">
            <LookupState
                lookup={useRatings(car)}
                subject="ratings"
                failure="Couldn't check ratings"
            >
                {(ratings) => <Ratings {...ratings} />}
            </LookupState>
        </Card>
    );
}
