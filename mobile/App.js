import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import './global.css';
import ErrorState from './src/components/ErrorState';
import { createI18n } from './src/i18n/createI18n';
import { RuntimeContext } from './src/runtime/RuntimeContext';
import { useRuntimeLifecycle } from './src/runtime/useRuntimeLifecycle';
import AppShell from './src/stack/AppShell';
import ThemeProvider from './src/theme/ThemeProvider';

SplashScreen.preventAutoHideAsync();

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
  const { runtime, error, restart } = useRuntimeLifecycle(services);
  const isReady = Boolean((areFontsLoaded || fontError) && (runtime || error));

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (error) {
    return (
      <I18nextProvider i18n={createI18n(services.getSystemLanguage())}>
        <ThemeProvider>
          <ErrorState error={{ code: 'STARTUP_FAILED' }} onRetry={restart} />
        </ThemeProvider>
      </I18nextProvider>
    );
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <Provider store={runtime.store}>
            <I18nextProvider i18n={runtime.i18n}>
              <StatusBar style="light" />
              <AppShell />
            </I18nextProvider>
          </Provider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
