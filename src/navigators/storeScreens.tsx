import { Stack } from './stack';

export const storeScreens = <Stack.Group>{null}</Stack.Group>;
