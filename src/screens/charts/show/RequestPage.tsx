import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, size, space, useTheme } from '../../../components/theme';
import { Icon, IconButton, PoleStripe, TapArea, Text, Touchable } from '../../../components/ui';
import type { ChartContent } from '../../../utils/chart/chart';
import type { Words } from '../../../utils/strings';
import { InBoth } from './InBoth';
import { Instructions } from './Instructions';
import type { Readers } from './layout';
import { Pictures } from './Pictures';
import { useFit } from './useFit';

interface RequestPageProps {
  chart: ChartContent;
  readers: Readers;
  onClose(): void;
}

/** The request, as large as fits one screen, to be read from a metre away. */
export function RequestPage({ chart, readers, onClose }: RequestPageProps): ReactElement {
  const styles = useStyles();
  const { largeText, reducedMotion } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const { density, hasMoreBelow, nextOffset, gauge, scrollProps } = useFit();
  const isWide = width > height;
  const title = chart.title.trim();
  const note = chart.note.trim().replace(/\s*\n\s*/g, '\n');
  const more = ({ t }: Words): string => t('charts.show.more');

  return (
    <View style={[styles.screen, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
      <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.grow} {...scrollProps}>
        {gauge}
        <TapArea onPress={onClose} style={[styles.page, { gap: density.gap + space.xs }]}>
          <View>
            <View style={styles.header}>
              <View role="heading" style={styles.share}>
                {title ? (
                  <Text variant={density.title} numberOfLines={largeText ? 2 : undefined}>
                    {title}
                  </Text>
                ) : (
                  <InBoth readers={readers} variant={density.name} say={({ t }) => t('charts.show.untitled')} />
                )}
              </View>
              <IconButton icon="close" label={readers.own.t('common.close')} onPress={onClose} />
            </View>
            <PoleStripe />
          </View>
          <View style={[styles.grow, { gap: density.gap + space.xs }, isWide && styles.sideBySide]}>
            <View style={[styles.grow, isWide ? styles.share : { minHeight: density.pictures }]}>
              <Pictures chart={chart} readers={readers} density={density} isWide={isWide} />
            </View>
            <View style={[{ gap: density.gap + space.xs }, isWide && styles.share]}>
              <Instructions chart={chart} readers={readers} density={density} />
              {note !== '' && (
                <Text variant={density.note} style={styles.note}>
                  {note}
                </Text>
              )}
            </View>
          </View>
        </TapArea>
      </ScrollView>
      {hasMoreBelow ? (
        <Touchable
          repeats
          onPress={() => scroller.current?.scrollTo({ y: nextOffset, animated: !reducedMotion })}
          style={styles.more}
        >
          <Icon name="chevron-down" color="paper" />
          <InBoth readers={readers} variant="label" color="paper" say={more} />
        </Touchable>
      ) : (
        <TapArea onPress={onClose} style={styles.hint}>
          <Text variant="caption" color="inkSoft" center aria-hidden>
            {readers.own.t('charts.show.closeHint')}
          </Text>
        </TapArea>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  grow: { flexGrow: 1 },
  share: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  page: { flexGrow: 1, paddingHorizontal: space.lg },
  sideBySide: { flexDirection: 'row', columnGap: space.xl },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm, paddingVertical: space.xs },
  note: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  hint: { paddingVertical: space.xs },
  more: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    backgroundColor: colors.ink,
  },
}));
