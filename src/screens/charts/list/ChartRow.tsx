import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { Chart } from '../../../utils/chart/chart';
import { ChartPhoto } from '../../../components/chart/ChartPhoto';
import { HeadDiagram } from '../../../components/chart/HeadDiagram';
import { makeStyles, radius, space, useTheme } from '../../../components/theme';
import { Icon, Text, Touchable } from '../../../components/ui';
import { amountWords, chartTitle } from '../../../utils/chart/wording';
import { useWords } from '../../../utils/strings';

interface ChartRowProps {
  chart: Chart;
  /** Given for the chart that was last shown. */
  shownAt?: number;
  onEdit(chart: Chart): void;
  onShow(chart: Chart): void;
}

/** A ticket, whose stub puts the chart in front of the stylist. */
export const ChartRow = memo(function ChartRow({ chart, shownAt, onEdit, onShow }: ChartRowProps): ReactElement {
  const styles = useStyles();
  const { colors, largeText } = useTheme();
  const words = useWords();
  const { t, format } = words;
  const title = chartTitle(t, chart);
  const change = amountWords(words, 'dial', chart.dial);
  const date = format.date(chart.updatedAt);
  const head = <HeadDiagram chart={chart} width="84%" height="84%" />;
  const perforationEnd = largeText ? { x2: '100%', y1: 1, y2: 1 } : { x1: 1, x2: 1, y2: '100%' };
  return (
    <>
      {!!shownAt && (
        <Text variant="label" color="accent" style={styles.shown}>
          {t('charts.list.lastShown', { date: format.date(shownAt) })}
        </Text>
      )}
      <View style={[styles.ticket, !!shownAt && styles.leading]}>
        <Touchable
          aria-label={t('charts.list.editChart', { title, change, date })}
          onPress={() => onEdit(chart)}
          style={styles.body}
        >
          <View style={styles.thumbnail}>
            {chart.photoUri ? <ChartPhoto name={chart.photoUri} fit="cover" placeholder={head} /> : head}
          </View>
          {/* The spaces keep the lines apart for voice control, which reads a button's text as one run. */}
          <View style={styles.text}>
            <Text variant="heading" numberOfLines={2}>
              {title}{' '}
            </Text>
            <Text variant="label">{change} </Text>
            <Text variant="caption" color="inkSoft">
              {date}
            </Text>
          </View>
        </Touchable>
        <View style={styles.perforation}>
          <Svg width="100%" height="100%" style={styles.holes} aria-hidden>
            <Line {...perforationEnd} stroke={colors.outline} strokeWidth={1.5} strokeDasharray="3 5" />
          </Svg>
        </View>
        <Touchable aria-label={t('charts.list.showChart', { title })} onPress={() => onShow(chart)} style={styles.stub}>
          <Icon name="arrow-expand" color="accent" />
          <Text variant="heading" color="accent">
            {t('charts.list.show')}
          </Text>
        </Touchable>
      </View>
    </>
  );
});

const useStyles = makeStyles(({ colors, largeText }) => ({
  ticket: {
    flexDirection: largeText ? 'column' : 'row',
    marginBottom: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  shown: { marginBottom: space.xs },
  leading: { borderColor: colors.accent },
  body: {
    ...(!largeText && { flex: 1 }),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
  },
  thumbnail: {
    width: 72,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  text: { flex: 1, gap: 2 },
  perforation: largeText ? { height: 2 } : { width: 2 },
  holes: { position: 'absolute' },
  stub: {
    minWidth: 72,
    flexDirection: largeText ? 'row' : 'column',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    padding: space.sm,
  },
}));
