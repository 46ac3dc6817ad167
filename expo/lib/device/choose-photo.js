import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError, rethrowAs } from '../errors/app-error.js';

const OPTIONS = { mediaTypes: ['images'] };

async function launchCamera() {
    if (!(await requestCameraPermissionsAsync()).granted) {
        throw new AppError('camera_denied');
    }

    return launchCameraAsync(OPTIONS).catch(rethrowAs('camera_unavailable'));
}

// The system's picker asks for no permission, so access can be missing only by a restriction.
function launchLibrary() {
    return launchImageLibraryAsync(OPTIONS).catch((cause) => {
        throw new AppError(
            /permission/i.test(cause.code)
                ? 'library_denied'
                : 'photo_unreadable',
            { cause },
        );
    });
}

/** From the `camera` or the `library`. Resolves to a URI, or to null when the buyer backs out. */
export async function choosePhoto(source) {
    const { canceled, assets } = await (source === 'camera'
        ? launchCamera()
        : launchLibrary());

    return canceled ? null : assets[0].uri;
}
