import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from './routes';

export type Addresses = LinkingOptions<RootRoutes> | undefined;
