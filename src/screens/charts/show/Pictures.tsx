import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChartPhoto } from '../../../components/chart/ChartPhoto';
import { DialFace } from '../../../components/chart/DialFace';
import { HeadDiagram } from '../../../components/chart/HeadDiagram';
import { PhotoPlaceholder } from '../../../components/chart/PhotoPlaceholder';
import { makeStyles, radius, space, useTheme } from '../../../components/theme';
import type { ChartContent } from '../../../utils/chart/chart';
import { amountWords, spokenAmount } from '../../../utils/chart/wording';
import { ForStylist, InBoth } from './InBoth';
import type { Density, Readers } from './layout';

interface PicturesProps {
  chart: ChartContent;
  readers: Readers;
  density: Density;
  /** Whether the screen is on its side. */
  isWide: boolean;
}

/** With less height than this, a wide photo is larger beside the dial and head than above them. */
const STACKS_FROM = 280;

/** The photo, as large as its shape allows, with the dial and the head. With no photo, the head takes its place. */
export function Pictures({ chart, readers, density, isWide }: PicturesProps): ReactElement {
  const styles = useStyles();
  const [isLandscape, setLandscape] = useState(false);
  const { largeText } = useTheme();
  const isStacked = largeText || (isLandscape && !isWide && density.pictures >= STACKS_FROM);
  const { own } = readers;
  const spoken = own.t('charts.line', {
    name: own.t('charts.measure.dial'),
    words: spokenAmount(own, 'dial', chart.dial),
  });

  const head = (
    <View style={styles.grow}>
      <View style={styles.drawing}>
        <HeadDiagram chart={chart} width="100%" height="100%" />
      </View>
    </View>
  );
  const missing = <PhotoPlaceholder icon="image-off-outline" message={own.t('charts.photo.missing')} />;

  return (
    <View style={[styles.pictures, !isStacked && styles.row]}>
      {chart.photoUri ? (
        <View style={styles.photo}>
          <ChartPhoto
            name={chart.photoUri}
            fit="contain"
            placeholder={missing}
            onSize={({ width, height }) => setLandscape(width > height)}
          />
        </View>
      ) : (
        head
      )}
      <View style={isStacked ? styles.strip : styles.side}>
        <View accessible role="img" aria-label={spoken} style={isStacked ? styles.overallInStrip : styles.overall}>
          <View style={isStacked ? styles.dialInStrip : styles.dial}>
            <View style={styles.drawing}>
              <DialFace amount={chart.dial} size="100%" isQuiet />
            </View>
          </View>
          <View style={isStacked && styles.wordsInStrip}>
            <ForStylist
              readers={readers}
              variant="label"
              color="inkSoft"
              center={!isStacked}
              say={({ t }) => t('charts.measure.dial')}
            />
            <InBoth
              readers={readers}
              variant={isStacked && !largeText ? 'title' : 'heading'}
              center={!isStacked}
              say={(words) => amountWords(words, 'dial', chart.dial)}
            />
          </View>
        </View>
        {chart.photoUri && <View style={isStacked ? styles.headInStrip : styles.grow}>{head}</View>}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  pictures: { flexGrow: 1, gap: space.sm },
  row: { flexDirection: 'row' },
  // The whole picture must show, whatever its shape.
  photo: {
    flex: 1,
    minHeight: largeText ? 220 : 0,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  grow: { flex: 1, minHeight: largeText ? 110 : 56 },
  drawing: { position: 'absolute', width: '100%', height: '100%' },
  side: { width: 112, gap: space.xs, justifyContent: 'center' },
  overall: { flexGrow: 0.6, maxHeight: 180 },
  dial: { flexGrow: 1, minHeight: 56, marginBottom: -space.sm },
  strip: { flexDirection: largeText ? 'column' : 'row' },
  overallInStrip: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  wordsInStrip: { flex: 1 },
  dialInStrip: { width: 84, height: 84 },
  headInStrip: largeText ? { height: 110 } : { width: 72 },
}));
