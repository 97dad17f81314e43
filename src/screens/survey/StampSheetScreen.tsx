import { useIsFocused } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useEffect, useState, type ReactElement } from 'react';
import { ResultReveal } from '../../components/survey/ResultReveal';
import { SupportOffer } from '../../components/survey/SupportOffer';
import { Button, Notice, RemoteView, Screen, Text } from '../../components/ui';
import type { RootScreenProps } from '../../navigators/routes';
import { selectChain } from '../../store/chain/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { lateEditsSeen, selectLateEdits } from '../../store/visits/draftsSlice';
import { useFollowVouchers, useStampSheet, useUnseenResults } from '../../store/visits/hooks';
import { resultsSeen } from '../../store/visits/slice';
import { describeTicket } from '../../utils/format/ticket';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useWords } from '../../utils/strings';
import { nextMonthNote } from './home/nextMonthNote';
import { useActiveTickets } from './home/useActiveTickets';
import { NextVisitOffer } from './stamps/NextVisitOffer';
import { PastMonth } from './stamps/PastMonth';
import { hasUnusedVoucher } from './stamps/sheet';
import { ThisMonth } from './stamps/ThisMonth';
import { withAccount } from './withAccount';

function StampSheet({ navigation, route }: RootScreenProps<'Stamps'>): ReactElement {
  const words = useWords();
  const { t } = words;
  const dispatch = useAppDispatch();
  const remote = useStampSheet();
  useFollowVouchers(useIsFocused());
  const contact = useAppSelector((state) => selectChain(state)?.supportContact);
  const tickets = useActiveTickets();
  // The route outlasts a change of account, and the ticket does not.
  const answered = tickets.remote.data?.find(({ id }) => id === route.params?.earned);
  const earned = answered?.id;
  const next = earned ? tickets.open[0] : undefined;

  const [editsCameLate] = useState(useAppSelector(selectLateEdits).includes(earned ?? ''));
  useEffect(() => void (earned && dispatch(lateEditsSeen(earned))), [earned, dispatch]);
  const news = editsCameLate ? t('survey.stamps.lateEdits') : earned && t('survey.stamps.earned');
  useAnnouncement(news);

  // A result keeps its place of honour until the screen is left, though it counts as seen at once.
  const unseen = useUnseenResults().map(({ month }) => month);
  const [shown, setShown] = useState<string[]>([]);
  const onShown = (month: string): void => {
    setShown((months) => [...months, month]);
    dispatch(resultsSeen([month]));
  };

  const footer = next && (
    <Button
      kind="primary"
      label={t('survey.stamps.nextSurvey')}
      spokenLabel={`${t('survey.stamps.nextSurvey')}, ${describeTicket(next, words)}`}
      onPress={() => navigation.replace('SurveyGame', { ticketId: next.id })}
    />
  );

  return (
    <Screen title={t('survey.stamps.title')} onBack={navigation.goBack} footer={footer}>
      {!!news && <Notice tone={editsCameLate ? 'warn' : 'good'} message={news} />}
      <RemoteView remote={remote}>
        {(sheet) => {
          const [fresh, known] = partition(sheet.draws, ({ month }) => [...unseen, ...shown].includes(month));
          const [toUse, past] = partition(known, hasUnusedVoucher);
          return (
            <>
              {fresh.map((result) => (
                <ResultReveal key={result.month} result={result} onShown={() => onShown(result.month)} />
              ))}
              {toUse.map((result) => (
                <PastMonth key={result.month} result={result} sheet={sheet} />
              ))}
              <ThisMonth sheet={sheet} lastLands={!!earned} entry={nextMonthNote(sheet.currentMonth, tickets, words)} />
              {!!earned && route.params?.score === 'low' && <SupportOffer contact={contact} />}
              {answered && <NextVisitOffer ticket={answered} />}
              {past.length > 0 && (
                <Text variant="heading" role="heading">
                  {t('survey.stamps.past')}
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

export const StampSheetScreen = withAccount('survey.stamps.title', StampSheet);
