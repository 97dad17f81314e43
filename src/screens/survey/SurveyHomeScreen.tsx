import type { ReactElement } from 'react';
import { DrawDetails } from '../../components/survey/DrawDetails';
import { Button, Loading, RemoteView, Screen } from '../../components/ui';
import type { TabScreenProps } from '../../navigators/routes';
import { useRemote } from '../../store/api/useRemote';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/session/slice';
import { useCurrentDrawQuery } from '../../store/visits/endpoints';
import { useWords } from '../../utils/strings';
import { ActiveTickets } from './home/ActiveTickets';
import { HowItWorks } from './home/HowItWorks';
import { nextMonthNote } from './home/nextMonthNote';
import { StampSheetLink } from './home/StampSheetLink';
import { useActiveTickets } from './home/useActiveTickets';

export function SurveyHomeScreen({ navigation }: TabScreenProps<'Survey'>): ReactElement {
  const words = useWords();
  const { t } = words;
  const account = useAppSelector(selectAccount);
  const draw = useRemote(useCurrentDrawQuery());
  const tickets = useActiveTickets();
  const footer = account ? (
    <Button
      kind={tickets.open.length + tickets.waiting.length > 0 ? 'secondary' : 'primary'}
      icon="barcode-scan"
      label={t('survey.home.scan')}
      onPress={() => navigation.navigate('Scan')}
    />
  ) : (
    account === null && (
      <Button kind="primary" label={t('me.signIn.title')} onPress={() => navigation.navigate('SignIn')} />
    )
  );
  return (
    <Screen title={t('survey.title')} footer={footer}>
      {account === undefined && <Loading />}
      {account === null && <HowItWorks title={t('survey.locked.title')} />}
      {account && (
        <>
          <ActiveTickets {...tickets} />
          <StampSheetLink onPress={() => navigation.navigate('Stamps')} />
        </>
      )}
      <RemoteView remote={draw} offlineTitle={t('survey.draw.offline')} hideAge>
        {(current) => (
          <DrawDetails
            draw={current}
            entry={nextMonthNote(current.month, tickets, words) ?? t('survey.draw.summary')}
          />
        )}
      </RemoteView>
    </Screen>
  );
}
