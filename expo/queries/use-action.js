import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** A mutation whose `run` ignores a second tap, which can land before the button is redrawn as busy. */
export function useAction(options) {
    const mutation = useMutation(options);
    const isRunning = useRef(false);

    // `onSuccess` is dropped if the screen has gone, so a late reply cannot act on another.
    async function run(input, onSuccess) {
        if (!isRunning.current) {
            isRunning.current = true;
            await Promise.allSettled([
                mutation.mutateAsync(input, {
                    onSuccess: (result) => onSuccess?.(result),
                }),
            ]);
            isRunning.current = false;
        }
    }

    return { ...mutation, run };
}
