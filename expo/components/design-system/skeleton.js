import { View } from 'react-native';

const SHAPES = {
    figure: ['h-8 w-2/5', 'h-3 w-full', 'h-4 w-3/4'],
    lines: ['h-4 w-3/4', 'h-4 w-full', 'h-4 w-5/6', 'h-4 w-1/2'],
    line: ['h-7 w-3/4'],
};

export function Skeleton({ label, shape = 'lines' }) {
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            className="gap-3"
        >
            {SHAPES[shape].map((size) => (
                <View key={size} className={`rounded-md bg-sunken ${size}`} />
            ))}
        </View>
    );
}
