import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import ConfirmProvider from '../components/ConfirmProvider';
import ErrorBoundary from '../components/ErrorBoundary';
import ToastHost from '../components/ToastHost';
import PairingLinkListener from '../screens/connect/PairingLinkListener';
import ConsentSheet from '../screens/consent/ConsentSheet';
import ThemeProvider from '../theme/ThemeProvider';
import { DEFAULT_COLORS, selectColors } from '../theme/useColors';
import RootNavigator from './RootNavigator';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: DEFAULT_COLORS.background } };

export default function AppShell() {
  return (
    <ThemeProvider colors={useSelector(selectColors)}>
      <ErrorBoundary>
        <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
          <BottomSheetModalProvider>
            <ConfirmProvider>
              <RootNavigator />
              <ConsentSheet />
              <PairingLinkListener />
            </ConfirmProvider>
          </BottomSheetModalProvider>
        </NavigationContainer>
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}
