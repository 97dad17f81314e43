import range from 'lodash/range';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { MAX_AMOUNT } from '../../utils/chart/chart';
import { DISPLAY_FONT, useTheme } from '../theme';
import { angleOf, DIAL_BOX, DIAL_CENTRE, HANDLE_RADIUS, KNOB_RADIUS, spokes } from './dialGeometry';

const MARKS = range(0, MAX_AMOUNT + 1, 2.5);
const KNURLS = spokes(range(20, 341, 10), KNOB_RADIUS - 9, KNOB_RADIUS - 3);
const POINTER = spokes([0], 0, KNOB_RADIUS - 10);
const HUB = { cx: DIAL_CENTRE, cy: DIAL_CENTRE };

/** Longer marks stand where the word changes. */
function scale(marks: number[]): string {
  return marks.map((mark) => spokes([angleOf(mark)], KNOB_RADIUS + 9, mark % 20 === 0 ? 97 : 88)).join('');
}

interface DialFaceProps {
  amount: number;
  size: number | `${number}%`;
  isHeld?: boolean;
  /** For reading only: a plain pointer, with no handle and no number. */
  isQuiet?: boolean;
}

/** The drawing alone. What holds it speaks for it. */
export function DialFace({ amount, size, isHeld, isQuiet }: DialFaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${DIAL_BOX} ${DIAL_BOX}`} aria-hidden>
      <G strokeLinecap="round">
        <Path d={scale(MARKS.filter((mark) => mark > amount))} stroke={colors.outline} strokeWidth={1.5} />
        <Path d={scale(MARKS.filter((mark) => mark <= amount))} stroke={colors.accent} strokeWidth={4.5} />
        <Circle {...HUB} r={KNOB_RADIUS} fill={colors.ink} stroke={isHeld ? colors.accent : 'none'} strokeWidth={4} />
        <G transform={`rotate(${angleOf(amount)} ${DIAL_CENTRE} ${DIAL_CENTRE})`} stroke={colors.paper}>
          <Path d={KNURLS} strokeWidth={1.2} opacity={0.4} />
          {isQuiet ? (
            <Path d={POINTER} strokeWidth={11} />
          ) : (
            <Circle
              cx={DIAL_CENTRE}
              cy={DIAL_CENTRE - HANDLE_RADIUS}
              r={isHeld ? 16 : 14}
              fill={colors.accent}
              strokeWidth={3}
            />
          )}
        </G>
      </G>
      {!isQuiet && (
        <SvgText
          x={DIAL_CENTRE}
          y={DIAL_CENTRE + 17}
          fill={colors.paper}
          fontFamily={DISPLAY_FONT}
          fontSize={48}
          textAnchor="middle"
        >
          {amount}
        </SvgText>
      )}
    </Svg>
  );
}
