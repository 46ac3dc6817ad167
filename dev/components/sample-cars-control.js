import { Button } from '@lotlamp/app/components/design-system/button.js';
import { Choice } from '@lotlamp/app/components/design-system/choice.js';
import { Divided } from '@lotlamp/app/components/design-system/divided.js';
import { Row } from '@lotlamp/app/components/design-system/row.js';
import { Sheet } from '@lotlamp/app/components/design-system/sheet.js';
import { Text } from '@lotlamp/app/components/design-system/text.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SAMPLE_CARS } from '../sample-cars/sample-cars.js';

const MODEL_BEHAVIOURS = [
    { value: 'answer', label: 'Answer' },
    { value: 'refuse', label: 'Refuse' },
    { value: 'hang', label: 'Hang' },
];

export function SampleCarsControl({ controls }) {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const [isOpen, setIsOpen] = useState(false);
    const [behaviour, setBehaviour] = useState('answer');

    useEffect(() => {
        controls.setModelBehaviour(behaviour);
    }, [controls, behaviour]);

    function closeAnd(act) {
        setIsOpen(false);
        act();
    }

    return (
        <>
            <Pressable
                role="button"
                onPress={() => setIsOpen(true)}
                className="items-center bg-night active:opacity-70"
                style={{ paddingBottom: insets.bottom }}
            >
                <Text variant="caption" tone="night-muted" className="py-1">
                    Sample cars
                </Text>
            </Pressable>
            {isOpen ? (
                <Sheet title="Sample cars" onClose={() => setIsOpen(false)}>
                    <Divided>
                        {Object.values(SAMPLE_CARS).map(
                            ({ vin, name, story }) => (
                                <Row
                                    key={vin}
                                    title={name}
                                    detail={`${story}\n${vin}`}
                                    onPress={() =>
                                        closeAnd(() =>
                                            navigation.navigate('Snapshot', {
                                                vin,
                                            }),
                                        )
                                    }
                                />
                            ),
                        )}
                    </Divided>
                    <Text variant="label">The AI stand-in will</Text>
                    <Choice
                        label="AI stand-in"
                        options={MODEL_BEHAVIOURS}
                        value={behaviour}
                        onChange={(chosen) =>
                            closeAnd(() => setBehaviour(chosen))
                        }
                    />
                    <Button
                        variant="secondary"
                        onPress={() => closeAnd(controls.approvePending)}
                    >
                        Approve pending purchases
                    </Button>
                </Sheet>
            ) : null}
        </>
    );
}
