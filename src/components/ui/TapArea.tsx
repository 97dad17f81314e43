import type { ReactElement } from 'react';
import { Pressable, type ViewProps } from 'react-native';
import { useSinglePress } from '../device/singlePress';

/** A surface that takes a tap but is no control: a screen reader or keyboard needs another way to do the same. */
export function TapArea({ onPress, ...view }: ViewProps & { onPress(): void }): ReactElement {
  return <Pressable accessible={false} tabIndex={-1} {...view} {...useSinglePress(onPress)} />;
}
