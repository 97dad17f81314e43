import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import { strings } from '../utils/strings';

export function MapTabs(): ReactElement {
  return <Screen title={strings.common.tabs.Map}>{null}</Screen>;
}
