import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const asyncStorage = createAsyncStorage('haircut-salon');
