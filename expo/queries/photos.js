import { useQuery } from '@tanstack/react-query';
import { preparePhoto } from '../lib/device/prepare-photo.js';
import { ON_DEVICE, STORED } from './query-client.js';
import { useServices } from './services.js';
import { useAction } from './use-action.js';

/** `run` takes a function that gets a photo's URI. The result is that photo, small and in base64, or null. */
export function usePreparedPhoto() {
    const services = useServices();

    return useAction({
        gcTime: 0,
        async mutationFn(getUri) {
            const uri = await getUri();

            return uri && preparePhoto(uri, services);
        },
    });
}

/** Null when the file is gone, as it is after Android restores a backup. */
export function usePhotoUri(photoName) {
    const { photoFiles } = useServices();

    return useQuery({
        queryKey: [STORED, 'photo', photoName],
        queryFn: () => photoFiles.findUri(photoName),
        ...ON_DEVICE,
    });
}
