import type { ReactElement } from 'react';
import MaterialCommunityIcons from 'react-native-vector-icons/MaterialCommunityIcons';
import type { Palette } from '#domain/palette';
import { useTheme } from '../theme';
import type { IconName } from './iconNames';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}

/** Decoration only: the control or text around it carries the spoken label. */
export function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
