import type { Stopped, StopReason, StopState } from '#domain/entry';
import type { IconName } from '../ui';

const ICONS: Record<StopReason | StopState, IconName> = {
  queue: 'account-group',
  staff: 'account-off-outline',
  weather: 'weather-pouring',
  equipment: 'wrench-outline',
  paused: 'pause',
  ended: 'door-closed',
};

export const stopIconOf = ({ reason, state }: Stopped): IconName => ICONS[reason ?? state];
