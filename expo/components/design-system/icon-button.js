import { Pressable } from 'react-native';
import { Icon } from './icon.js';

export function IconButton({ icon, label, onPress, tone = 'ink' }) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            className="h-12 w-12 items-center justify-center rounded-full active:opacity-50"
        >
            <Icon name={icon} tone={tone} size={24} />
        </Pressable>
    );
}
