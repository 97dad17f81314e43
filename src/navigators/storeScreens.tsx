import { StoreDetailScreen } from '../screens/stores/StoreDetailScreen';
import { Stack } from './stack';

export const storeScreens = <Stack.Screen name="StoreDetail" component={StoreDetailScreen} />;
