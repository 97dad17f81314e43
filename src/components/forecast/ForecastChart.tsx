import maxBy from 'lodash/maxBy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import type { ForecastSlot } from '#domain/api/waits';
import { SLOT_MINUTES } from '#domain/openHours';
import { toMinutes } from '#domain/time';
import type { VisitSlot } from '../../utils/places/visitPlan';
import { describeSlot } from '../../utils/places/waitWords';
import { useWords } from '../../utils/strings';
import { DISPLAY_FONT, makeStyles, space } from '../theme';
import { TapArea, Text } from '../ui';

const PLOT_HEIGHT = 148;
/** Above the tallest range, for a number. */
const HEADROOM = 18;
const AXIS_HEIGHT = 22;
const SCALE_WIDTH = 22;
const HOUR_LABEL_WIDTH = 36;
const COUNT_LABEL_WIDTH = 24;
const SMALLEST_TOP = 4;

export interface Column extends VisitSlot {
  /** Undefined where there is too little history. */
  estimate: ForecastSlot | undefined;
}

interface ForecastChartProps {
  label: string;
  columns: Column[];
  chosenTime: string;
  onChoose(time: string): void;
}

/** A round, even top for the scale, so that the line halfway up is a whole number too. */
function topOf(highest: number): number {
  const step = highest <= 20 ? 2 : 10 ** Math.max(1, Math.floor(Math.log10(highest / 2)));
  return Math.max(SMALLEST_TOP, Math.ceil(highest / step) * step);
}

/** The whole hours that have room for a label. */
function labelledTimes(columns: Column[], columnWidth: number): Set<string> {
  const times = new Set<string>();
  let freeFrom = 0;
  columns.forEach(({ time }, index) => {
    if (index < freeFrom || !time.endsWith(':00')) return;
    times.add(time);
    freeFrom = index + (HOUR_LABEL_WIDTH + space.sm) / columnWidth;
  });
  return times;
}

/** The bars that carry their number: the chosen one, and the peak where it is higher and has room. */
function countedColumns(columns: Column[], chosenTime: string, columnWidth: number): Set<Column | undefined> {
  const chosen = columns.find(({ time }) => time === chosenTime);
  const peak = maxBy(columns, ({ estimate }) => estimate?.waiting);
  if (!chosen?.estimate || !peak?.estimate) return new Set([peak]);
  const hasRoom = Math.abs(columns.indexOf(peak) - columns.indexOf(chosen)) * columnWidth >= COUNT_LABEL_WIDTH;
  return new Set(hasRoom && peak.estimate.waiting > chosen.estimate.waiting ? [chosen, peak] : [chosen]);
}

/** The top of the bars and ranges under a bar's number, which is wider than the bar itself. */
function highestAround(columns: Column[], index: number, columnWidth: number): number {
  const reach = Math.round(COUNT_LABEL_WIDTH / 2 / columnWidth);
  const covered = columns.slice(Math.max(0, index - reach), index + reach + 1);
  return Math.max(...covered.flatMap(({ estimate }) => (estimate ? [estimate.waiting, estimate.high] : 0)));
}

// Bars are narrower than a thumb, so tapping one is a shortcut: the Time select does the same.
export function ForecastChart({ label, columns, chosenTime, onChoose }: ForecastChartProps): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const [width, setWidth] = useState(300);
  const slots = columns.flatMap(({ estimate }) => estimate ?? []);
  const top = topOf(Math.max(...slots.map(({ high, waiting }) => Math.max(high, waiting))));
  const heightOf = (count: number): number => (count / top) * PLOT_HEIGHT;
  const columnWidth = width / columns.length;
  const counted = countedColumns(columns, chosenTime, columnWidth);
  const labelled = labelledTimes(columns, columnWidth);

  return (
    <View style={styles.chart}>
      <View role="group" aria-label={label} style={styles.frame}>
        {[0, top / 2, top].map((count) => (
          <View key={count} aria-hidden style={[styles.gridLine, { bottom: AXIS_HEIGHT + heightOf(count) - 1 }]}>
            <NativeText allowFontScaling={false} style={[styles.figure, styles.scale]}>
              {count}
            </NativeText>
          </View>
        ))}
        <View style={styles.columns} onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}>
          {columns.map((column, index) => {
            const { time, from, state, estimate: slot } = column;
            const hasPassed = state === 'passed';
            const isChosen = time === chosenTime;
            const before = columns[index - 1];
            const followsBreak = before && toMinutes(time) - toMinutes(before.time) > SLOT_MINUTES;
            const spoken = slot ? describeSlot({ ...slot, time: from }, words) : t('forecast.emptyBar', { time: from });
            return (
              <TapArea
                key={time}
                role="img"
                aria-label={isChosen ? t('forecast.chosenBar', { bar: spoken }) : spoken}
                accessible
                onPress={() => !hasPassed && onChoose(time)}
                style={[styles.column, followsBreak && styles.afterBreak, counted.has(column) && styles.inFront]}
              >
                {isChosen && <View style={styles.spotlight} />}
                {slot && (
                  <>
                    <View
                      style={[
                        styles.range,
                        isChosen && styles.chosenRange,
                        { bottom: heightOf(slot.low), height: heightOf(slot.high - slot.low) },
                      ]}
                    />
                    {counted.has(column) && (
                      <NativeText
                        testID="bar-count"
                        allowFontScaling={false}
                        style={[
                          styles.figure,
                          styles.count,
                          isChosen && styles.chosenFigure,
                          { bottom: heightOf(highestAround(columns, index, columnWidth)) },
                        ]}
                      >
                        {slot.waiting}
                      </NativeText>
                    )}
                    <View
                      testID={`bar-${time}`}
                      style={[
                        styles.bar,
                        hasPassed && styles.passedBar,
                        isChosen && styles.chosenBar,
                        { height: heightOf(slot.waiting) },
                      ]}
                    />
                  </>
                )}
                {isChosen && <View style={styles.pointer} />}
                {labelled.has(time) && (
                  <NativeText allowFontScaling={false} style={[styles.figure, styles.hour]}>
                    {time}
                  </NativeText>
                )}
              </TapArea>
            );
          })}
        </View>
      </View>
      <View aria-hidden style={styles.key}>
        <View style={styles.keyEntry}>
          <View style={[styles.swatch, styles.barSwatch]} />
          <Text variant="caption" color="inkSoft">
            {t('forecast.usual')}
          </Text>
        </View>
        <View style={styles.keyEntry}>
          <View style={styles.swatch} />
          <Text variant="caption" color="inkSoft">
            {t('forecast.range')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  chart: { gap: space.xs },
  frame: { paddingLeft: SCALE_WIDTH, paddingBottom: AXIS_HEIGHT },
  gridLine: { position: 'absolute', left: SCALE_WIDTH, right: 0, height: 1, backgroundColor: colors.line },
  figure: { fontFamily: DISPLAY_FONT, fontSize: 13, lineHeight: 15, color: colors.inkSoft },
  scale: { position: 'absolute', top: -8, left: -SCALE_WIDTH - 10, width: SCALE_WIDTH + 4, textAlign: 'right' },
  hour: { position: 'absolute', bottom: -AXIS_HEIGHT, width: HOUR_LABEL_WIDTH, textAlign: 'center' },
  // On its own ground, or a grid line would strike it through.
  count: {
    position: 'absolute',
    width: COUNT_LABEL_WIDTH,
    fontSize: 15,
    lineHeight: 17,
    textAlign: 'center',
    backgroundColor: colors.card,
  },
  columns: { flexDirection: 'row', height: PLOT_HEIGHT + HEADROOM },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  inFront: { zIndex: 1 },
  afterBreak: { marginLeft: space.md },
  spotlight: { ...StyleSheet.absoluteFill, borderRadius: 2, backgroundColor: colors.accentSoft },
  range: {
    position: 'absolute',
    left: '7%',
    right: '7%',
    borderRadius: 2,
    backgroundColor: dark ? colors.line : colors.sunken,
  },
  chosenRange: { backgroundColor: colors.accent, opacity: 0.2 },
  // A count of zero still shows, unlike a slot with no estimate.
  bar: { width: '52%', maxWidth: 28, minHeight: 2, backgroundColor: colors.ink },
  passedBar: { backgroundColor: colors.outline },
  chosenBar: { backgroundColor: colors.accent },
  chosenFigure: { color: colors.ink },
  pointer: {
    position: 'absolute',
    bottom: -7,
    borderBottomWidth: 5,
    borderLeftWidth: 5,
    borderRightWidth: 5,
    borderColor: 'transparent',
    borderBottomColor: colors.accent,
  },
  key: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  keyEntry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 12, height: 12, borderRadius: 2, backgroundColor: dark ? colors.line : colors.sunken },
  barSwatch: { width: 7, borderRadius: 0, backgroundColor: colors.ink },
}));
