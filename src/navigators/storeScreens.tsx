import { later } from './later';
import { Stack } from './stack';

export const storeScreens = <Stack.Screen name="StoreDetail" component={later('StoreDetailScreen')} />;
