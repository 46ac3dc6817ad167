import { useState } from 'react';
import { View } from 'react-native';
import { Row } from './row.js';

export function Disclosure({ children, ...rowProps }) {
    const [isOpen, setIsOpen] = useState(false);

    return (
        <View>
            <Row
                {...rowProps}
                aria-expanded={isOpen}
                endIcon={isOpen ? 'collapse' : 'expand'}
                onPress={() => setIsOpen(!isOpen)}
            />
            {isOpen ? <View className="gap-3 pb-4">{children}</View> : null}
        </View>
    );
}
