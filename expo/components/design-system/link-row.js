import { openURL } from 'expo-linking';
import { Row } from './row.js';

export function LinkRow({ url, ...props }) {
    return (
        <Row
            role="link"
            endIcon="external"
            onPress={() => openURL(url)}
            {...props}
        />
    );
}
