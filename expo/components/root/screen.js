import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TitleBar } from '../design-system/title-bar.js';
import { OfflineBanner } from '../vehicle/offline-banner.js';
import { TABS } from './destinations.js';
import { TabBar } from './tab-bar.js';
import { useHistory } from './use-history.js';

function Header({ title, isTab, aside }) {
    const navigation = useNavigation();
    const { goBack } = useHistory();
    const button = isTab
        ? { icon: 'menu', label: 'Open menu', onPress: navigation.openDrawer }
        : { icon: 'back', label: 'Back', onPress: goBack };

    return <TitleBar title={title} button={button} aside={aside} />;
}

/**
 * The frame of every screen. `footer` holds the main action, above the keyboard.
 * A change of `scrollToTopOn` brings the top into view. A screen that `hasOwnList` scrolls itself.
 */
export function Screen({
    title,
    aside,
    footer,
    scrollToTopOn,
    hasOwnList = false,
    children,
}) {
    const scrollView = useRef(null);
    const scrolledFor = useRef(scrollToTopOn);
    const insets = useSafeAreaInsets();
    const { name } = useRoute();
    const isTab = TABS.some(({ route }) => route === name);
    const hasBottomBar = isTab || Boolean(footer);

    useEffect(() => {
        if (scrolledFor.current !== scrollToTopOn) {
            scrolledFor.current = scrollToTopOn;
            scrollView.current.scrollTo({ y: 0, animated: false });
        }
    }, [scrollToTopOn]);

    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            className="flex-1 bg-page"
        >
            <View style={{ paddingTop: insets.top }}>
                <Header title={title} isTab={isTab} aside={aside} />
                <OfflineBanner />
            </View>
            {hasOwnList ? (
                children
            ) : (
                <ScrollView
                    ref={scrollView}
                    keyboardShouldPersistTaps="handled"
                    tabIndex={0}
                >
                    <View
                        className="gap-3 px-4 pt-2"
                        style={{
                            paddingBottom:
                                24 + (hasBottomBar ? 0 : insets.bottom),
                        }}
                    >
                        {children}
                    </View>
                </ScrollView>
            )}
            {hasBottomBar ? (
                <View
                    className="border-t border-line bg-card"
                    style={{ paddingBottom: insets.bottom }}
                >
                    {isTab ? (
                        <TabBar />
                    ) : (
                        <View className="gap-1 px-4 py-3">{footer}</View>
                    )}
                </View>
            ) : null}
        </KeyboardAvoidingView>
    );
}
