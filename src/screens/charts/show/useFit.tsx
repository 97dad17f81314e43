import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { DENSITIES, type Density } from './layout';

/** Less than this is rounding, or only the margin under the last line. */
const SLACK = 4;

interface Fit {
  density: Density;
  hasMoreBelow: boolean;
  /** Where one screenful further down is. */
  nextOffset: number;
  /** Goes into the content, and measures it. */
  gauge: ReactElement;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
}

/** Steps the type down until a scroll view's content fits it. It measures, since fonts and notes differ too much to guess. */
export function useFit(): Fit {
  const [level, setLevel] = useState(0);
  const [viewport, setViewport] = useState(Infinity);
  const [content, setContent] = useState({ level, height: 0 });
  const [offset, setOffset] = useState(0);
  const isTightest = level === DENSITIES.length - 1;
  if (!isTightest && content.level === level && content.height > viewport + 1) setLevel(level + 1);

  return {
    density: DENSITIES[level] as Density,
    hasMoreBelow: isTightest && content.level === level && content.height > offset + viewport + SLACK,
    nextOffset: offset + viewport * 0.8,
    // A new one for each step reports even when that step has left the height as it was.
    gauge: (
      <View
        key={level}
        onLayout={({ nativeEvent }) => setContent({ level, height: nativeEvent.layout.height })}
        style={styles.gauge}
      />
    ),
    scrollProps: {
      onLayout: ({ nativeEvent }) => setViewport(nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y),
      scrollEventThrottle: 50,
    },
  };
}

const styles = StyleSheet.create({ gauge: { position: 'absolute', top: 0, bottom: 0, width: 1 } });
