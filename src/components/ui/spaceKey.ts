import type { SpaceKeyProps } from './spaceKey.types';

export const spaceKeyProps: SpaceKeyProps = () => ({});
