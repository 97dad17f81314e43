import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../../../components/theme';
import { Icon } from '../../../components/ui';
import { CAUTIONS, type Request } from '../../../utils/chart/requests';
import { useShowing } from './layout';
import { InEach } from './Lettering';

/** They lead the page, on its only solid ground, since they must be read before the first cut. */
export function Cautions({ requests }: { requests: readonly Request[] }): ReactElement | null {
  const styles = useStyles();
  const { own, sizes } = useShowing();
  const cautions = CAUTIONS.filter((caution) => requests.includes(caution));
  if (cautions.length === 0) return null;
  const spoken = own.t('charts.line', {
    name: own.t('charts.editor.cautions'),
    words: own.format.list(cautions.map((caution) => own.t(`charts.requests.${caution}`))),
  });
  return (
    <View accessible role="img" aria-label={spoken} style={[styles.band, { paddingVertical: sizes.gap + 1 }]}>
      <Icon name="alert-outline" size={28} color="onAccent" />
      <View style={styles.list}>
        {cautions.map((caution) => (
          <View key={caution}>
            <InEach size={sizes.instruction} color="onAccent" say={({ t }) => t(`charts.requests.${caution}`)} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accent,
  },
  list: { flex: 1 },
}));
