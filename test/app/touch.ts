import { act } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

let clock = 0;

/** A tap as React Native's responder system reports it, this long after the last one ended. */
export async function tap(target: ReactTestInstance, { afterMs = 1000, pageX = 100, pageY = 100 } = {}) {
  let control = target;
  while (!control.props.onResponderGrant) control = control.parent!;
  const eventAfter = (ms: number) => ({
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { pageX, pageY, timestamp: (clock += ms) },
  });
  if (!control.props.onStartShouldSetResponder()) return;
  await act(async () => control.props.onResponderGrant(eventAfter(afterMs)));
  await act(async () => control.props.onResponderRelease(eventAfter(40)));
}
