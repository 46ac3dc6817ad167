import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useHistory } from '../components/root/use-history.js';

/** After a link there is no history, and Android's Back would leave the app. It goes Home first, as the Back button does. */
export function useAndroidBack() {
    const { name } = useRoute();
    const { goBack } = useHistory();
    const isActive =
        useIsFocused() && Platform.OS === 'android' && name !== 'Home';

    useEffect(() => {
        const subscription = isActive
            ? BackHandler.addEventListener('hardwareBackPress', () => {
                  goBack();

                  return true;
              })
            : null;

        return () => subscription?.remove();
    });
}
