import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Field } from './field.js';

// "11," is on its way to "11,000", and "0" to "0.17".
const UNFINISHED = /^\$?\s*(|0?[.,]?0?|[1-9][\d, ]*[, ]\d{0,2})$/;

/** A number field that holds back its `problem` only while more typing could still put it right. */
export function AmountField({
    value,
    problem,
    onChangeText,
    onBlur,
    ...props
}) {
    const [isLeft, setIsLeft] = useState(false);

    // Android's Back hides the keyboard without leaving the field, and leaving is what commits an amount.
    useEffect(() => {
        const subscription = Keyboard.addListener(
            'keyboardDidHide',
            () => Platform.OS === 'android' && Keyboard.dismiss(),
        );

        return () => subscription.remove();
    }, []);

    function handleChange(text) {
        setIsLeft(false);
        onChangeText(text);
    }

    function handleBlur() {
        setIsLeft(true);
        onBlur?.();
    }

    return (
        <Field
            variant="number"
            value={value}
            problem={!isLeft && UNFINISHED.test(value) ? null : problem}
            onChangeText={handleChange}
            onBlur={handleBlur}
            {...props}
        />
    );
}
