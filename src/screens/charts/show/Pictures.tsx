import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChartPhoto } from '../../../components/chart/ChartPhoto';
import { DialFace } from '../../../components/chart/DialFace';
import { HeadDiagram } from '../../../components/chart/HeadDiagram';
import { PhotoPlaceholder } from '../../../components/chart/PhotoPlaceholder';
import { makeStyles, radius, space } from '../../../components/theme';
import type { ChartContent } from '../../../utils/chart/chart';
import { useShowing } from './layout';

/** With less height than this, a wide photo is larger beside the dial and head than above them. */
const STACKS_FROM = 260;
/** With less than this, the dial and head are larger side by side than one above the other. */
const COLUMN_FROM = 160;

/** A drawing that fills what it is given, and asks for no room of its own. */
function Drawing({ share = 1, children }: { share?: number; children: ReactNode }): ReactElement {
  return (
    <View style={{ flex: share }}>
      <View style={useStyles().drawing}>{children}</View>
    </View>
  );
}

interface PicturesProps {
  chart: ChartContent;
  /** Of their room: across an upright screen, or a column of one on its side. */
  shape: 'across' | 'half' | 'narrow';
}

/** The photo, as large as its shape allows, with the dial and the head. */
export function Pictures({ chart, shape }: PicturesProps): ReactElement {
  const styles = useStyles();
  const { own, sizes } = useShowing();
  const [isLandscape, setLandscape] = useState(false);
  const isStacked = shape === 'narrow' || (shape === 'across' && isLandscape && sizes.pictures >= STACKS_FROM);
  const isLow = shape === 'across' && sizes.pictures < COLUMN_FROM;
  const drawings = (
    <>
      <Drawing share={chart.photoUri ? 1.2 : 1.7}>
        <HeadDiagram chart={chart} width="100%" height="100%" />
      </Drawing>
      <Drawing>
        <DialFace amount={chart.dial} size="100%" isQuiet />
      </Drawing>
    </>
  );
  if (!chart.photoUri) return <View style={[styles.pictures, !isStacked && styles.row]}>{drawings}</View>;

  return (
    <View style={[styles.pictures, !isStacked && styles.row]}>
      <View style={styles.photo}>
        <ChartPhoto
          name={chart.photoUri}
          fit="contain"
          placeholder={<PhotoPlaceholder icon="image-off-outline" message={own.t('charts.photo.missing')} />}
          onSize={({ width, height }) => setLandscape(width > height)}
        />
      </View>
      {isLow ? drawings : <View style={isStacked ? styles.strip : styles.side}>{drawings}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pictures: { flexGrow: 1, gap: space.sm },
  row: { flexDirection: 'row' },
  // The whole picture must show, whatever its shape.
  photo: { flex: 2, overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.sunken },
  drawing: { position: 'absolute', width: '100%', height: '100%' },
  side: { width: '28%', gap: space.xs },
  strip: { height: 76, flexDirection: 'row' },
}));
