import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '#domain/time';
import { space } from '../../components/theme';
import { Card, PoleStripe, Text } from '../../components/ui';
import { selectChain } from '../../store/chain/slice';
import { useServerNow } from '../../store/clock/serverNow';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/slice';
import { daysToNextCut, reminderDueAt, type CutHabit } from '../../utils/reminder';
import { useWords } from '../../utils/strings';

function NextCut(habit: CutHabit): ReactElement {
  const { t, format } = useWords();
  const days = daysToNextCut(habit, useServerNow(MINUTE_MS));
  const count = Math.abs(days);
  return (
    <View>
      <Text variant="label" color="inkSoft">
        {t('me.summary.nextCut')}
      </Text>
      <View style={styles.when}>
        <Text variant="title">{format.day(reminderDueAt(habit))}</Text>
        <Text variant="strong" color={days > 0 ? 'inkSoft' : 'accent'}>
          {days === 0 ? t('me.summary.today') : t(days > 0 ? 'me.summary.inDays' : 'me.summary.daysAgo', { count })}
        </Text>
      </View>
    </View>
  );
}

/** The chain's name, the saved nickname, and when the next cut is due. */
export function Summary(): ReactElement {
  const { t } = useWords();
  const { nickname, lastCutAt, cutIntervalDays } = useAppSelector(selectSettings);
  const chainName = useAppSelector(selectChain)?.name;
  return (
    <Card style={styles.card}>
      <PoleStripe style={styles.stripe} />
      {!!chainName && (
        <Text variant="label" color="accent">
          {chainName}
        </Text>
      )}
      {!!nickname && <Text variant="heading">{t('me.summary.hello', { nickname })}</Text>}
      {lastCutAt ? (
        <NextCut lastCutAt={lastCutAt} cutIntervalDays={cutIntervalDays} />
      ) : (
        <Text color="inkSoft">{t('me.summary.unknown')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  stripe: { marginTop: -space.lg, marginHorizontal: -space.lg },
  when: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
});
