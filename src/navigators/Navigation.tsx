import { DarkTheme, DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBoundary } from '../components/startup/ErrorBoundary';
import { useTheme } from '../components/theme';
import { crashReporter } from '../utils/services/crashReporter';
import { addresses } from './addresses';
import { chartScreens } from './chartScreens';
import { navigationRef, Stack } from './stack';
import { storeScreens } from './storeScreens';
import { Tabs } from './Tabs';
import { unlessTooOld } from './unlessTooOld';
import { VisitLinks } from './VisitLinks';
import { visitScreens } from './visitScreens';

type Place = Partial<NavigationState> & Pick<NavigationState, 'routes'>;

const FIRST_TAB: Place = { routes: [{ key: 'start', name: 'Tabs' }] };

export function Navigation(): ReactElement {
  const lastPlace = useRef<Place>(undefined);
  return (
    <ErrorBoundary onRestart={() => (lastPlace.current = FIRST_TAB)}>
      <Screens lastPlace={lastPlace} />
    </ErrorBoundary>
  );
}

/** Mounts again after an error, at `lastPlace`. */
function Screens({ lastPlace }: { lastPlace: RefObject<Place | undefined> }): ReactElement {
  const { colors, dark, reducedMotion } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    const { accent, paper, card, ink, line } = colors;
    return { ...base, colors: { ...base.colors, primary: accent, background: paper, card, text: ink, border: line } };
  }, [colors, dark]);

  const notePlace = (): void => {
    lastPlace.current = navigationRef.getRootState();
    crashReporter.noteScreen(navigationRef.getCurrentRoute()?.name ?? '');
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={addresses}
      initialState={lastPlace.current}
      documentTitle={{ enabled: false }}
      onReady={notePlace}
      onStateChange={notePlace}
    >
      <Stack.Navigator
        screenLayout={({ route, navigation, children }) => unlessTooOld(route.name, children, navigation.goBack)}
        screenOptions={{ headerShown: false, cardStyle: styles.card, ...(reducedMotion && { animation: 'none' }) }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {chartScreens}
        {visitScreens}
        {storeScreens}
      </Stack.Navigator>
      <VisitLinks />
    </NavigationContainer>
  );
}

// Without this a browser scrolls the whole page, and takes the title and footer with it.
const styles = StyleSheet.create({ card: { flex: 1 } });
