import type { ReactElement, ReactNode } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { STEPS, stepOf, ZONES, type Step, type Zone } from '#domain/chart';
import { strings } from '../../utils/strings';
import { DISPLAY_FONT, useTheme } from '../theme';
import { EAR, FACE, FEATURES, LABELLED_VIEW, LABELS, PLAIN_VIEW, ZONE_SHAPES } from './headShapes';

const SHADES = [0.1, 0.3, 0.52, 0.76, 1];

/** More cut is drawn both shorter and in a stronger shade. */
export function HeadZone({ zone, step }: { zone: Zone; step: Step }): ReactElement {
  const { colors } = useTheme();
  const outline = ZONE_SHAPES[zone](1 - step / (STEPS.length - 1));
  return (
    <G>
      <Path d={outline} fill={colors.card} />
      <Path d={outline} fill={colors.accent} fillOpacity={SHADES[step]} stroke={colors.ink} />
    </G>
  );
}

interface HeadProps {
  /** It is as large as fits within these. */
  width: number | `${number}%`;
  height: number | `${number}%`;
  isLabelled?: boolean;
}

/** The head under the four `HeadZone`s that are its children. The numbers beside it say the same aloud. */
export function Head({ width, height, isLabelled, children }: HeadProps & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height} viewBox={isLabelled ? LABELLED_VIEW : PLAIN_VIEW} aria-hidden>
      <G strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round">
        <Path d={FACE} fill={colors.card} stroke={colors.ink} />
        <Path d={FEATURES} fill="none" stroke={colors.ink} />
        {children}
        <Path d={EAR} fill={colors.card} stroke={colors.ink} />
      </G>
      {isLabelled &&
        ZONES.map((zone) => {
          const { leader, ...place } = LABELS[zone];
          return (
            <G key={zone}>
              <Path d={leader} fill="none" stroke={colors.inkSoft} strokeWidth={1.2} />
              <SvgText {...place} fill={colors.ink} fontFamily={DISPLAY_FONT} fontSize={22}>
                {strings.charts.measure[zone]}
              </SvgText>
            </G>
          );
        })}
    </Svg>
  );
}

export function HeadDiagram({ amounts, ...head }: HeadProps & { amounts: Record<Zone, number> }): ReactElement {
  return (
    <Head {...head}>
      {ZONES.map((zone) => (
        <HeadZone key={zone} zone={zone} step={stepOf(amounts[zone])} />
      ))}
    </Head>
  );
}
