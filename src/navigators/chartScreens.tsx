import { Stack } from './stack';

export const chartScreens = <Stack.Group>{null}</Stack.Group>;
