import type { SpaceKeyProps } from './spaceKey.types';

// react-native-web handles the space bar for buttons alone.
export const spaceKeyProps: SpaceKeyProps = (role, press) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || !['radio', 'switch', 'checkbox', 'tab'].includes(role)) return;
    event.preventDefault();
    press();
  },
});
