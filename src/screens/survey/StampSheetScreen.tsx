import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Perforation } from '../../components/survey/Perforation';
import { ResultReveal } from '../../components/survey/ResultReveal';
import { StampGrid } from '../../components/survey/StampGrid';
import { space, useTheme } from '../../components/theme';
import { Card, Notice, RemoteView, Screen, Text } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { useAppDispatch } from '../../store/hooks';
import { useStampSheet, useUnseenResults } from '../../store/visits/hooks';
import { resultsSeen } from '../../store/visits/slice';
import { formatMonth } from '../../utils/format/visitTimes';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { strings } from '../../utils/strings';
import { PastMonth } from './stamps/PastMonth';
import { stampsIn } from './stamps/stampsIn';
import { withAccount } from './withAccount';

const words = strings.survey.stamps;

function StampSheet({ navigation, route }: RootScreenProps<'Stamps'>): ReactElement {
  const dispatch = useAppDispatch();
  const remote = useStampSheet();
  const justEarned = route.params?.earned !== undefined;
  useAnnouncement(justEarned ? words.earned : undefined);

  // A result keeps its place of honour until the screen is left, though it counts as seen at once.
  const unseen = useUnseenResults().map(({ month }) => month);
  const [shown, setShown] = useState<string[]>([]);
  const isNews = (month: string): boolean => unseen.includes(month) || shown.includes(month);

  const { reducedMotion } = useTheme();
  const scroll = useRef<ScrollView>(null);
  const newsTop = useRef(0);
  const onShown = (month: string): void => {
    setShown((months) => [...months, month]);
    dispatch(resultsSeen([month]));
    scroll.current?.scrollTo({ y: newsTop.current - space.xxl, animated: !reducedMotion });
  };

  return (
    <Screen title={words.title} onBack={navigation.goBack} scrollRef={scroll}>
      <RemoteView remote={remote}>
        {(sheet) => {
          const count = stampsIn(sheet, sheet.currentMonth);
          const news = sheet.draws.filter(({ month }) => isNews(month));
          const past = sheet.draws.filter(({ month }) => !isNews(month));
          return (
            <>
              {justEarned && <Notice tone="good" message={words.earned} />}
              <Card>
                <View style={styles.head}>
                  <Text variant="heading" role="heading">
                    {formatMonth(sheet.currentMonth)}
                  </Text>
                  <Text variant="heading" color="accent">
                    {words.count(count)}
                  </Text>
                </View>
                <StampGrid count={count} lastLands={justEarned} />
                <Perforation />
                <Text variant="caption" color="inkSoft" center>
                  {count > 0 ? words.entered : words.notEntered}
                </Text>
              </Card>
              {news.length > 0 && (
                <View style={styles.news} onLayout={({ nativeEvent }) => (newsTop.current = nativeEvent.layout.y)}>
                  {news.map((result) => (
                    <ResultReveal key={result.month} result={result} onShown={() => onShown(result.month)} />
                  ))}
                </View>
              )}
              {past.length > 0 && (
                <Text variant="heading" role="heading">
                  {words.past}
                </Text>
              )}
              {past.map((result) => (
                <PastMonth key={result.month} result={result} sheet={sheet} />
              ))}
            </>
          );
        }}
      </RemoteView>
    </Screen>
  );
}

export const StampSheetScreen = withAccount(words.title, StampSheet);

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  news: { gap: space.lg },
});
