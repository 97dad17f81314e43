import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';
import { strings } from '../../utils/strings';

export function ForecastScreen(): ReactElement {
  return <Screen title={strings.common.tabs.Forecast}>{null}</Screen>;
}
