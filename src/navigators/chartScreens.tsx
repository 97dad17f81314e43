import { ChartCameraScreen } from '../screens/charts/ChartCameraScreen';
import { ChartEditorScreen } from '../screens/charts/ChartEditorScreen';
import { ModelPickerScreen } from '../screens/charts/ModelPickerScreen';
import { ShowChartScreen } from '../screens/charts/ShowChartScreen';
import { Stack } from './stack';

/** The usual strip for swiping back reaches over the start of the sliders. */
const EDITOR_BACK_SWIPE = 16;

export const chartScreens = (
  <Stack.Group>
    <Stack.Screen
      name="ChartEditor"
      component={ChartEditorScreen}
      options={{ gestureResponseDistance: EDITOR_BACK_SWIPE }}
    />
    <Stack.Screen name="ChartCamera" component={ChartCameraScreen} />
    <Stack.Screen name="ModelPicker" component={ModelPickerScreen} />
    <Stack.Screen name="ShowChart" component={ShowChartScreen} options={{ animation: 'fade' }} />
  </Stack.Group>
);
