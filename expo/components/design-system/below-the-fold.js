import { startTransition, useEffect, useState } from 'react';

/** Draws its children after the first frame, so that the top of a long screen does not wait for them. */
export function BelowTheFold({ children }) {
    const [isDue, setIsDue] = useState(false);

    useEffect(() => {
        const frame = requestAnimationFrame(() =>
            startTransition(() => setIsDue(true)),
        );

        return () => cancelAnimationFrame(frame);
    }, []);

    return isDue ? children : null;
}
