import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';
import { strings } from '../../utils/strings';

export function MeScreen(): ReactElement {
  return <Screen title={strings.common.tabs.Me}>{null}</Screen>;
}
