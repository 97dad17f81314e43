import type { ReactElement } from 'react';
import type { Palette } from '#domain/palette';
import type { Face as FaceName } from '#domain/vocabulary';
import { Icon, type IconName } from './Icon';

export const FACE_LOOKS: Record<FaceName, { icon: IconName; color: keyof Palette }> = {
  bigSmile: { icon: 'emoticon-excited', color: 'good' },
  smile: { icon: 'emoticon-happy', color: 'pole' },
  neutral: { icon: 'emoticon-neutral', color: 'warn' },
  frown: { icon: 'emoticon-sad', color: 'accent' },
  notEnough: { icon: 'help-circle', color: 'inkSoft' },
};

/** A store's satisfaction. The catalogue's `common.face` has the words to go with it. */
export function Face({ face, size = 28 }: { face: FaceName; size?: number }): ReactElement {
  return <Icon name={FACE_LOOKS[face].icon} color={FACE_LOOKS[face].color} size={size} />;
}
