import type { ReactElement, ReactNode } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { lookOf, STEPS, type ChartContent, type ZoneLook } from '../../utils/chart/chart';
import { FINISHES, ZONES, type Finish, type FinishChoice, type Zone } from '../../utils/chart/specifics';
import { useWords } from '../../utils/strings';
import { hasSquareScript, typeStyle, useTheme } from '../theme';
import {
  EAR,
  FACE,
  FEATURES,
  FINISH_MARKS,
  LABELLED_VIEW,
  LABELS,
  PLAIN_VIEW,
  STUBBLE,
  ZONE_SHAPES,
} from './headShapes';

const SHADES = [0.1, 0.3, 0.52, 0.76, 1];
const LAST_STEP = STEPS.length - 1;

/**
 * More cut is drawn both shorter and in a stronger shade. A zone that is left alone has none, a clipped one has stubble,
 * and one that is left to the stylist is blank.
 */
export function HeadZone({ zone, look }: { zone: Zone; look: ZoneLook }): ReactElement {
  const { colors } = useTheme();
  const step = { kept: 0, open: LAST_STEP / 2, clipped: LAST_STEP }[look as string] ?? (look as number);
  const outline = ZONE_SHAPES[zone](1 - step / LAST_STEP);
  const shade = look === 'kept' ? { fill: colors.line } : { fill: colors.accent, fillOpacity: SHADES[step] };
  return (
    <G>
      <Path d={outline} fill={colors.card} />
      {look === 'open' ? (
        <Path d={outline} fill="none" stroke={colors.pole} strokeDasharray="4 5" />
      ) : (
        <Path d={outline} {...shade} stroke={colors.ink} />
      )}
      {look === 'clipped' && <Path d={STUBBLE[zone]} stroke={colors.card} strokeWidth={3} />}
    </G>
  );
}

/** The ears, sideburns, neckline or thinning, marked in blue. */
export function HeadFinish({ finish, choice }: { finish: Finish; choice: FinishChoice | null }): ReactElement | null {
  const { colors } = useTheme();
  const mark = choice && (FINISH_MARKS[finish] as Partial<Record<FinishChoice, string>>)[choice];
  if (!mark) return null;
  return (
    <G fill={mark.endsWith('Z') ? colors.water : 'none'}>
      <Path d={mark} stroke={colors.card} strokeWidth={6} />
      <Path d={mark} stroke={colors.pole} strokeWidth={3} />
    </G>
  );
}

function HeadLabels(): ReactElement[] {
  const { colors } = useTheme();
  const { t } = useWords();
  return ZONES.map((zone) => {
    const { leader, ...place } = LABELS[zone];
    const name = t(`charts.measure.${zone}`);
    const { fontFamily = 'sans-serif', fontSize } = typeStyle('heading', 1, hasSquareScript(name));
    return (
      <G key={zone}>
        <Path d={leader} fill="none" stroke={colors.inkSoft} strokeWidth={1.2} />
        <SvgText {...place} fill={colors.ink} fontFamily={fontFamily} fontSize={fontSize}>
          {name}
        </SvgText>
      </G>
    );
  });
}

interface HeadProps {
  /** It is as large as fits within these. */
  width: number | `${number}%`;
  height: number | `${number}%`;
  isLabelled?: boolean;
}

interface HeadParts {
  zone(zone: Zone): ReactNode;
  finish(finish: Finish): ReactNode;
}

/** The bare head, with a `HeadZone` and a `HeadFinish` for each part. The words beside it say the same aloud. */
export function Head({ width, height, isLabelled, zone, finish }: HeadProps & HeadParts): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height} viewBox={isLabelled ? LABELLED_VIEW : PLAIN_VIEW} aria-hidden>
      <G strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round">
        <Path d={FACE} fill={colors.card} stroke={colors.ink} />
        <Path d={FEATURES} fill="none" stroke={colors.ink} />
        {ZONES.map(zone)}
        <Path d={EAR} fill={colors.card} stroke={colors.ink} />
        {FINISHES.map(finish)}
      </G>
      {isLabelled && <HeadLabels />}
    </Svg>
  );
}

export function HeadDiagram({ chart, ...head }: HeadProps & { chart: ChartContent }): ReactElement {
  return (
    <Head
      {...head}
      zone={(zone) => <HeadZone key={zone} zone={zone} look={lookOf(chart[zone], chart[`${zone}Cut`])} />}
      finish={(finish) => <HeadFinish key={finish} finish={finish} choice={chart[finish]} />}
    />
  );
}
