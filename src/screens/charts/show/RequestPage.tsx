import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, size, space, useTheme } from '../../../components/theme';
import { Icon, IconButton, PoleStripe, TapArea, Touchable } from '../../../components/ui';
import type { ChartContent } from '../../../utils/chart/chart';
import { ShowingContext, sizesOf, useShowing, type Readers } from './layout';
import { InEach, Lettering } from './Lettering';
import { Request } from './Request';
import { useFit } from './useFit';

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
  const scroller = useRef<ScrollView>(null);
  const { density, hasMoreBelow, nextOffset, gauge, scrollProps } = useFit();
  const sizes = sizesOf(density, textScale);

  return (
    <ShowingContext value={{ ...readers, sizes }}>
      <View style={[styles.screen, { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }]}>
        <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.grow} {...scrollProps}>
          {gauge}
          <TapArea onPress={onClose} style={[styles.page, { gap: sizes.between }]}>
            <Heading title={chart.title.trim()} onClose={onClose} />
            <Request chart={chart} />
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
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm, paddingVertical: space.xs },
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
