import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppShell } from './src/components/startup/AppShell';
import { ThemeProvider } from './src/components/theme';
import { Navigation } from './src/navigators/Navigation';
import { LoadingScreen } from './src/screens/startup/LoadingScreen';
import { createAppStore, type AppStore } from './src/store/createAppStore';
import { setAppConfig, type AppConfig } from './src/utils/services/config';
import { crashReporter } from './src/utils/services/crashReporter';
import { configFromNative, type NativeSettings } from './src/utils/services/nativeSettings';
import { startFirebase } from './src/utils/services/startFirebase';

export function startApp(config: AppConfig): AppStore {
  setAppConfig(config);
  crashReporter.start(config.bugsnag);
  startFirebase(config);
  return createAppStore();
}

export function App({ store, vault, run }: AppStore): ReactElement {
  const [ready, setReady] = useState(false);
  useEffect(() => run(() => setReady(true)), [run]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <ThemeProvider>
            <AppShell>{ready ? <Navigation /> : <LoadingScreen vault={vault} />}</AppShell>
          </ThemeProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function PhoneApp(settings: NativeSettings): ReactElement {
  const [app] = useState(() => startApp(configFromNative(settings, __DEV__)));
  return <App {...app} />;
}
