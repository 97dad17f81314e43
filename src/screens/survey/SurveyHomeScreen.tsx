import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';
import { strings } from '../../utils/strings';

export function SurveyHomeScreen(): ReactElement {
  return <Screen title={strings.common.tabs.Survey}>{null}</Screen>;
}
