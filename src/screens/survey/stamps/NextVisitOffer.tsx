import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useEffect, useState, type ReactElement } from 'react';
import type { Ticket } from '#domain/api/tickets';
import { MINUTE_MS } from '#domain/time';
import { ReminderSwitch } from '../../../components/account/ReminderSwitch';
import { askToDiscard } from '../../../components/chart/askToDiscard';
import { Button, Card, Notice, Select, Text, useConfirm } from '../../../components/ui';
import { askToNotify } from '../../../store/alerts/thunks';
import { useReminder } from '../../../store/alerts/useReminder';
import { selectDraftContent, selectHasUnsavedEdits } from '../../../store/charts/draftSlice';
import {
  keepingOffered,
  selectLastShown,
  selectListedCharts,
  selectOfferedFor,
} from '../../../store/charts/shownSlice';
import { selectChart } from '../../../store/charts/slice';
import { openCopyForNewPhoto } from '../../../store/charts/thunks';
import { useServerNow } from '../../../store/clock/serverNow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { saveSettings } from '../../../store/settings/thunks';
import { selectBringsChildren } from '../../../store/visits/selectTickets';
import { chartTitle } from '../../../utils/chart/wording';
import { useCameraPermission } from '../../../utils/hooks/useCameraPermission';
import { useWords } from '../../../utils/strings';

function KeepCut({ cutAt }: { cutAt: string }): ReactElement {
  const { t, format } = useWords();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const camera = useCameraPermission();
  const isToday = moment(cutAt).isSame(useServerNow(MINUTE_MS), 'day');
  const charts = useAppSelector(selectListedCharts);
  const lastShown = useAppSelector(selectLastShown);
  const [originalId, setOriginalId] = useState(lastShown?.chart.id ?? '');
  const original = charts.find(({ id }) => id === originalId);
  // The chart that a parent showed last may be a child's.
  const mayPick = useAppSelector(selectBringsChildren) && charts.length > 0;
  const leftOver = useAppSelector((state) => (selectHasUnsavedEdits(state) ? selectDraftContent(state) : null));
  const [copyId, setCopyId] = useState('');
  const kept = useAppSelector((state) => selectChart(state, copyId));

  async function keep(): Promise<void> {
    if (leftOver && !(await confirm(askToDiscard(leftOver)))) return;
    // Without the camera, the editor says why and offers the library.
    const hasCamera = await camera.request();
    setCopyId(dispatch(openCopyForNewPhoto(original, t('charts.nextVisit.keptTitle', { date: format.date(cutAt) }))));
    navigation.navigate('ChartEditor');
    if (hasCamera) navigation.navigate('ChartCamera');
  }

  if (kept) return <Notice tone="good" message={t('charts.nextVisit.kept', { title: chartTitle(t, kept) })} />;
  return (
    <>
      <Text color="inkSoft">
        {original ? t('charts.nextVisit.copy', { title: chartTitle(t, original) }) : t('charts.nextVisit.fresh')}
      </Text>
      {mayPick && (
        <Select
          label={t('charts.nextVisit.original')}
          options={[
            ...charts.map((chart) => ({ value: chart.id, label: chartTitle(t, chart) })),
            { value: '', label: t('charts.editor.newTitle') },
          ]}
          value={originalId}
          onChange={setOriginalId}
        />
      )}
      <Button
        icon="camera-outline"
        label={t(isToday ? 'charts.nextVisit.keepToday' : 'charts.nextVisit.keep')}
        onPress={keep}
      />
    </>
  );
}

function ReminderOffer(): ReactElement | null {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const reminder = useReminder();
  // It stays once it is turned on, to say when the reminder will come.
  const [wasOn] = useState(reminder.isOn);
  const [isNotStored, setNotStored] = useState(false);
  const save = (reminderOn: boolean): void =>
    void dispatch(saveSettings({ reminderOn })).then(
      () => setNotStored(false),
      () => setNotStored(true),
    );
  if (wasOn) return null;
  return (
    <>
      <ReminderSwitch reminder={reminder} onChange={save} askToNotify={() => dispatch(askToNotify())} />
      {isNotStored && <Notice tone="error" message={t('me.notStored')} />}
    </>
  );
}

/** Made once for each of the customer's own tickets, and it stays until the screen is left. */
export function NextVisitOffer({
  ticket,
}: {
  ticket: Pick<Ticket, 'id' | 'forChild' | 'scannedAt'>;
}): ReactElement | null {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const [offeredBefore] = useState(useAppSelector(selectOfferedFor));
  const isOffered = !ticket.forChild && offeredBefore !== ticket.id;
  useEffect(() => void (isOffered && dispatch(keepingOffered(ticket.id))), [isOffered, ticket.id, dispatch]);
  if (!isOffered) return null;
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('charts.nextVisit.title')}
      </Text>
      <KeepCut cutAt={ticket.scannedAt} />
      <ReminderOffer />
    </Card>
  );
}
