import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const sharing = {
    async shareView(view, { title }) {
        const path = await captureRef(view, { format: 'png' });

        // iOS gives a bare path, and Android a URL.
        await shareAsync(path.replace(/^\//, 'file:///'), {
            mimeType: 'image/png',
            UTI: 'public.png',
            dialogTitle: title,
        });
    },

    shareText: (message, { title }) => Share.share({ message, title }),
};
