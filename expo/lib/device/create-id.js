import { getRandomValues } from 'expo-crypto';
import uuid from 'react-native-uuid';

// Left to itself, the library would draw on Math.random.
export function createId(bytes = getRandomValues(new Uint8Array(16))) {
    return uuid.v4({ random: [...bytes] });
}
