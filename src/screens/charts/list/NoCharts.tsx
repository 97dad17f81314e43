import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { DialFace } from '../../../components/chart/DialFace';
import { HeadDiagram } from '../../../components/chart/HeadDiagram';
import { makeStyles, radius, space } from '../../../components/theme';
import { EmptyState, PoleStripe } from '../../../components/ui';
import { BLANK_CHART } from '../../../utils/chart/chart';
import { useWords } from '../../../utils/strings';

const EXAMPLE = { ...BLANK_CHART, fringe: 30, sides: 90, top: 10, back: 70 };

export function NoCharts({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  const picture = (
    <View style={styles.card}>
      <PoleStripe height={8} />
      <View style={styles.drawings}>
        <HeadDiagram chart={EXAMPLE} width={96} height={112} />
        <DialFace amount={70} size={96} />
      </View>
    </View>
  );
  return (
    <EmptyState picture={picture} title={t('charts.list.emptyTitle')} message={t('charts.list.empty')}>
      {children}
    </EmptyState>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    marginBottom: space.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    transform: [{ rotate: '-3deg' }],
  },
  drawings: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
}));
