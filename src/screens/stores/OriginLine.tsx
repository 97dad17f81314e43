import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Icon, Text, type IconName } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectOrigin } from '../../store/location/origin';
import { selectLocationFailure } from '../../store/location/slice';
import { useWords } from '../../utils/strings';

const ICONS = { nowhere: 'sort-variant', you: 'near-me', station: 'train' } as const satisfies Record<string, IconName>;

/** How the list is ordered, and why when it is not by the phone's position. */
export function OriginLine({ order }: { order: 'nearest' | 'soonest' }): ReactElement {
  const { t } = useWords();
  const origin = useAppSelector(selectOrigin);
  const failure = useAppSelector(selectLocationFailure);
  const from = !origin ? 'nowhere' : origin.station === null ? 'you' : 'station';
  const line =
    from === 'station'
      ? t(`map.order.${order}.station`, { station: origin?.station ?? '' })
      : t(`map.order.${order}.${from}`);
  return (
    <View style={styles.line}>
      <Icon name={ICONS[from]} size={16} color="inkSoft" />
      <Text variant="caption" color="inkSoft" style={styles.words}>
        {failure ? `${line} · ${t(`map.locationFailure.${failure}`)}` : line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
