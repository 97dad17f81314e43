import { render, screen } from '@testing-library/react-native';
import { tap } from '../../../test/app/touch';
import { TapArea, Touchable } from '.';

function controls() {
  const pressed: string[] = [];
  const named = (name: string) => ({ testID: name, onPress: () => void pressed.push(name) });
  render(
    <>
      <Touchable {...named('save')} />
      <Touchable {...named('next')} />
      <Touchable {...named('stepper')} repeats />
      <TapArea {...named('surface')} />
    </>,
  );
  return pressed;
}

describe.each([80, 180, 280])('two taps %i ms apart', (afterMs) => {
  test.each(['save', 'next', 'stepper', 'surface'])('are one press when the second lands on %s', async (second) => {
    const pressed = controls();
    await tap(screen.getByTestId('save'));
    await tap(screen.getByTestId(second), { afterMs, pageX: 112 });
    expect(pressed).toEqual(['save']);
  });
});

test('a later tap, a tap elsewhere and each tap on a stepper all count', async () => {
  const pressed = controls();
  await tap(screen.getByTestId('save'));
  await tap(screen.getByTestId('save'), { afterMs: 400 });
  await tap(screen.getByTestId('stepper'), { afterMs: 80, pageY: 200 });
  await tap(screen.getByTestId('stepper'), { afterMs: 80, pageY: 200 });
  expect(pressed).toEqual(['save', 'save', 'stepper', 'stepper']);
});
