import { ShowChartScreen } from '../screens/charts/ShowChartScreen';
import { later } from './later';
import { Stack } from './stack';

/** The usual strip for swiping back reaches over the start of the sliders. */
const EDITOR_BACK_SWIPE = 16;

export const chartScreens = (
  <Stack.Group>
    <Stack.Screen
      name="ChartEditor"
      component={later('ChartEditorScreen')}
      options={{ gestureResponseDistance: EDITOR_BACK_SWIPE }}
    />
    <Stack.Screen name="ChartCamera" component={later('ChartCameraScreen')} />
    <Stack.Screen name="ModelPicker" component={later('ModelPickerScreen')} />
    <Stack.Screen name="ShowChart" component={ShowChartScreen} options={{ animation: 'fade' }} />
  </Stack.Group>
);
