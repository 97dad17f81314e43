import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { canShowMap } from '../../components/device/map/StoreMap';
import { Button, Screen } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { listExpanded, selectIsMapHidden } from '../../store/map/slice';
import { selectStoreCopy } from '../../store/stores/slice';
import { useWords } from '../../utils/strings';

const TOGGLES = {
  showList: 'format-list-bulleted',
  showMap: 'map-outline',
} as const;

/** The title row above the two map tabs, with the switch between the map and the full list. */
export function MapFrame({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useWords();
  const isMapHidden = useAppSelector(selectIsMapHidden);
  const action = isMapHidden ? 'showMap' : 'showList';
  const hasStores = useAppSelector((state) => Boolean(selectStoreCopy(state)?.data.length));
  const toggle = canShowMap() && hasStores && (
    <Button
      kind="quiet"
      icon={TOGGLES[action]}
      label={t(`map.${action}`)}
      spokenLabel={t(`map.${action}Spoken`)}
      onPress={() => {
        Keyboard.dismiss();
        dispatch(listExpanded(!isMapHidden));
      }}
    />
  );
  return (
    <Screen title={t('common.tabs.Map')} actions={toggle} fixed>
      {children}
    </Screen>
  );
}
