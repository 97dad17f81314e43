import type { Role } from 'react-native';

/** Props that make the space bar press a control, where the platform does not already. */
export type SpaceKeyProps = (role: Role, press: () => void) => object;
