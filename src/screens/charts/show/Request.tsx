import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, radius, space } from '../../../components/theme';
import type { ChartContent } from '../../../utils/chart/chart';
import { FINISHES } from '../../../utils/chart/specifics';
import { Cautions } from './Cautions';
import { Amounts, Choices } from './Instructions';
import { useShowing } from './layout';
import { Lettering } from './Lettering';
import { Pictures } from './Pictures';

/** Of the height that the pictures keep, how much the dial and head need with no photo. */
const DRAWINGS_ALONE = 0.6;
/** A phone on its side has no height for all the words in one column, and from this width has room for two. */
const TWO_COLUMNS = { fromWidth: 720, belowHeight: 500 };
/** What the heading and the line at the foot take. */
const FRAME_HEIGHT = 96;

/** The pictures and the words, arranged for the way that the screen is held. */
export function Request({ chart }: { chart: ChartContent }): ReactElement {
  const styles = useStyles();
  const { sizes } = useShowing();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const spaced = { gap: sizes.between };
  const note = chart.note.trim().replace(/\s*\n\s*/g, '\n');
  const hasExtras = note !== '' || chart.requests.length > 0 || FINISHES.some((finish) => chart[finish]);
  const cautions = <Cautions requests={chart.requests} />;
  const extras = hasExtras && (
    <>
      <Choices chart={chart} />
      {note !== '' && (
        <Lettering variant="strong" size={sizes.typed} style={styles.note}>
          {note}
        </Lettering>
      )}
    </>
  );
  // However far the words beside them run, the pictures stay within one screen.
  const besideWords = [styles.column, { maxHeight: height - FRAME_HEIGHT }];

  if (hasExtras && width >= TWO_COLUMNS.fromWidth && height < TWO_COLUMNS.belowHeight) {
    return (
      <View style={[styles.grow, styles.sideBySide]}>
        <View style={[besideWords, styles.narrow]}>
          <Pictures chart={chart} shape="narrow" />
        </View>
        <View style={styles.column}>
          <Amounts chart={chart} />
        </View>
        <View style={[styles.column, styles.broad, spaced]}>
          {cautions}
          {extras}
        </View>
      </View>
    );
  }
  const picturesHeight = sizes.pictures * (chart.photoUri ? 1 : DRAWINGS_ALONE);
  return (
    <>
      {cautions}
      <View style={[styles.grow, spaced, isWide && styles.sideBySide]}>
        <View style={isWide ? besideWords : [styles.grow, { minHeight: picturesHeight }]}>
          <Pictures chart={chart} shape={isWide ? 'half' : 'across'} />
        </View>
        <View style={[spaced, isWide && styles.column]}>
          <Amounts chart={chart} />
          {extras}
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grow: { flexGrow: 1 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  narrow: { flexGrow: 0.55 },
  broad: { flexGrow: 1.15 },
  sideBySide: { flexDirection: 'row', columnGap: space.lg },
  note: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
