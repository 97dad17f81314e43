import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ZONES, type ChartContent, type Measure } from '#domain/chart';
import { AmountBar } from '../../../components/chart/AmountBar';
import { ChartPhoto } from '../../../components/chart/ChartPhoto';
import { DialFace } from '../../../components/chart/DialFace';
import { HeadDiagram } from '../../../components/chart/HeadDiagram';
import { PhotoPlaceholder } from '../../../components/chart/PhotoPlaceholder';
import { Reading } from '../../../components/chart/Reading';
import { makeStyles, radius, space } from '../../../components/theme';
import { Text } from '../../../components/ui';
import { strings } from '../../../utils/strings';

const words = strings.charts;
/** Below this height the type steps down, so that the whole request stays on one screen. */
const SHORT_SCREEN = 700;

/** The request, laid out to be read from a metre away. */
export function RequestSheet({ chart }: { chart: ChartContent }): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_SCREEN;
  const isWide = width > height;
  const note = chart.note.trim();
  const spoken = (measure: Measure) =>
    ({
      accessible: true,
      role: 'img',
      'aria-label': `${words.measure[measure]}: ${words.spokenAmount(measure, chart[measure])}`,
    }) as const;

  const head = (
    <View style={styles.grow}>
      <View style={styles.drawing}>
        <HeadDiagram amounts={chart} width="100%" height="100%" />
      </View>
    </View>
  );
  const missing = <PhotoPlaceholder icon="image-off-outline" message={words.photo.missing} />;

  return (
    <View style={[styles.sheet, isWide && styles.wideSheet]}>
      <View style={[styles.pictures, isWide && styles.half]}>
        {chart.photoUri ? (
          <View style={styles.photo}>
            <View style={styles.grow}>
              <ChartPhoto name={chart.photoUri} fit="contain" placeholder={missing} />
            </View>
          </View>
        ) : (
          head
        )}
        <View style={[styles.side, !chart.photoUri && styles.wideSide]}>
          <View {...spoken('dial')} style={styles.overall}>
            <View style={styles.dial}>
              <View style={styles.drawing}>
                <DialFace amount={chart.dial} size="100%" />
              </View>
            </View>
            <Text variant={isShort ? 'heading' : 'title'} center>
              {words.word('dial', chart.dial)}
            </Text>
          </View>
          {chart.photoUri && head}
        </View>
      </View>
      <View style={[styles.readings, isShort && styles.closeReadings, isWide && styles.half]}>
        {ZONES.map((zone) => (
          <View key={zone} {...spoken(zone)} style={styles.zone}>
            <Reading zone={zone} amount={chart[zone]} variant={isShort ? 'heading' : 'title'} />
            <AmountBar amount={chart[zone]} height={isShort ? 14 : 20} />
          </View>
        ))}
        {note !== '' && (
          <Text variant={isShort ? 'strong' : 'heading'} style={styles.note}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  sheet: { flexGrow: 1, gap: space.sm, paddingTop: space.xs },
  wideSheet: { flexDirection: 'row', gap: space.xl },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  pictures: { flexGrow: 3, flexDirection: 'row', gap: space.sm },
  // Mounted like a print, since the whole picture must show whatever its shape.
  photo: {
    flex: 1,
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  side: { width: largeText ? '40%' : '35%', gap: space.xs, justifyContent: 'center' },
  wideSide: { width: '48%' },
  overall: { alignItems: 'stretch' },
  dial: { aspectRatio: 1, marginBottom: -space.md },
  grow: { flex: 1, minHeight: 64 },
  drawing: { position: 'absolute', width: '100%', height: '100%' },
  readings: { flexGrow: 1, justifyContent: 'space-evenly', gap: space.md },
  closeReadings: { gap: space.xs },
  zone: { gap: 2 },
  note: {
    marginTop: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
