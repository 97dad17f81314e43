import { Stack } from './stack';

export const visitScreens = <Stack.Group>{null}</Stack.Group>;
