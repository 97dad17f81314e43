import { screen } from '@testing-library/react-native';
import { launchApp, openTab } from '../../test/app';

test('the five tabs each open their screen, with no network', async () => {
  await launchApp();
  const names = ['Chart', 'Forecast', 'Survey', 'Map', 'Me'];
  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(names);
  for (const name of names) {
    await openTab(name);
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
});
