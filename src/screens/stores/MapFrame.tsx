import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { canShowMap } from '../../components/device/map/StoreMap';
import { Button, Screen } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { listExpanded, selectMap } from '../../store/map/slice';
import { selectStoreCopy } from '../../store/stores/slice';
import { strings } from '../../utils/strings';

const TOGGLES = {
  toList: { icon: 'format-list-bulleted', label: strings.map.showList, spokenLabel: strings.map.showListSpoken },
  toMap: { icon: 'map-outline', label: strings.map.showMap, spokenLabel: strings.map.showMapSpoken },
} as const;

/** The title row above the two map tabs, with the switch between the map and the full list. */
export function MapFrame({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const isListExpanded = useAppSelector((state) => selectMap(state).isListExpanded);
  const hasStores = useAppSelector((state) => Boolean(selectStoreCopy(state)?.data.length));
  const toggle = canShowMap() && hasStores && (
    <Button
      kind="quiet"
      {...(isListExpanded ? TOGGLES.toMap : TOGGLES.toList)}
      onPress={() => {
        Keyboard.dismiss();
        dispatch(listExpanded(!isListExpanded));
      }}
    />
  );
  return (
    <Screen title={strings.common.tabs.Map} actions={toggle} fixed>
      {children}
    </Screen>
  );
}
