import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, size, space, useTheme } from '../../../components/theme';
import { Icon, IconButton, PoleStripe, TapArea, Touchable } from '../../../components/ui';
import type { ChartContent } from '../../../utils/chart/chart';
import { Cautions } from './Cautions';
import { Instructions } from './Instructions';
import { ShowingContext, sizesOf, useShowing, type Readers } from './layout';
import { InEach, Lettering } from './Lettering';
import { Pictures } from './Pictures';
import { useFit } from './useFit';

/** Of the height that the pictures keep, how much the dial and head need with no photo. */
const DRAWINGS_ALONE = 0.6;

function Heading({ title, onClose }: { title: string; onClose(): void }): ReactElement {
  const styles = useStyles();
  const { own, sizes } = useShowing();
  return (
    <View>
      <View style={styles.header}>
        <View role="heading" style={styles.share}>
          {title ? (
            <Lettering size={sizes.typed}>{title}</Lettering>
          ) : (
            <InEach size={sizes.typed} say={({ t }) => t('charts.show.untitled')} />
          )}
        </View>
        <IconButton icon="close" label={own.t('common.close')} onPress={onClose} />
      </View>
      <PoleStripe />
    </View>
  );
}

interface RequestPageProps {
  chart: ChartContent;
  readers: Readers;
  textScale: number;
  onClose(): void;
}

/** The request, as large as fits one screen, to be read from a metre away. */
export function RequestPage({ chart, readers, textScale, onClose }: RequestPageProps): ReactElement {
  const styles = useStyles();
  const { reducedMotion } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const { density, hasMoreBelow, nextOffset, gauge, scrollProps } = useFit();
  const isWide = width > height;
  const sizes = sizesOf(density, textScale);
  const spaced = { gap: sizes.gap + 2 };
  const picturesHeight = sizes.pictures * (chart.photoUri ? 1 : DRAWINGS_ALONE);
  const note = chart.note.trim().replace(/\s*\n\s*/g, '\n');

  return (
    <ShowingContext value={{ ...readers, sizes }}>
      <View style={[styles.screen, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
        <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.grow} {...scrollProps}>
          {gauge}
          <TapArea onPress={onClose} style={[styles.page, spaced]}>
            <Heading title={chart.title.trim()} onClose={onClose} />
            <Cautions requests={chart.requests} />
            <View style={[styles.grow, spaced, isWide && styles.sideBySide]}>
              <View style={[styles.grow, isWide ? styles.share : { minHeight: picturesHeight }]}>
                <Pictures chart={chart} isWide={isWide} />
              </View>
              <View style={[spaced, isWide && styles.share]}>
                <Instructions chart={chart} />
                {note !== '' && (
                  <Lettering variant="strong" size={sizes.typed} style={styles.note}>
                    {note}
                  </Lettering>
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
            <InEach size={sizes.name} color="paper" say={({ t }) => t('charts.show.more')} />
          </Touchable>
        ) : (
          <TapArea onPress={onClose} style={styles.hint}>
            <Lettering variant="caption" size={sizes.aside} color="inkSoft" center aria-hidden>
              {readers.own.t('charts.show.closeHint')}
            </Lettering>
          </TapArea>
        )}
      </View>
    </ShowingContext>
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
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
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
