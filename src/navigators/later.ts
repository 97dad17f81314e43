import type { Later } from './later.types';
import * as screens from './laterScreens';

export const later: Later = (name) => screens[name];
