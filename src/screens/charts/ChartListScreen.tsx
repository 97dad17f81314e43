import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';
import { strings } from '../../utils/strings';

export function ChartListScreen(): ReactElement {
  return <Screen title={strings.common.tabs.Chart}>{null}</Screen>;
}
