import { useNavigation } from '@react-navigation/native';

export function useHistory() {
    const navigation = useNavigation();

    // After a link there is nothing to go back to.
    function goBack() {
        if (navigation.canGoBack()) {
            navigation.goBack();
        } else {
            navigation.reset({ routes: [{ name: 'Home' }] });
        }
    }

    /** Moves on, leaving this screen out of what Back returns to. */
    function replace(route, params) {
        goBack();
        navigation.navigate(route, params);
    }

    return { goBack, replace };
}
