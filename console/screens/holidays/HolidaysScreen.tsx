import { CalendarDays, FileUp } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Holiday } from '#domain/api/chain';
import { DAY_MS } from '#domain/time';
import { Button, LinkButton } from '../../components/Button';
import { Choice, TextField } from '../../components/Field';
import { ConfirmDialog } from '../../components/Dialog';
import { FailureNotice } from '../../components/Notice';
import { Card, EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { Table, type Column } from '../../components/Table';
import { useAddHolidayMutation, useHolidaysQuery, useRemoveHolidayMutation } from '../../store/chain';
import { useServerNow, useToast } from '../../store/hooks';
import { formatDate } from '../../utils/format';
import { useCheckedForm } from '../../utils/hooks/useCheckedForm';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';

function AddHoliday(): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [add, { isLoading, error }] = useAddHolidayMutation();
  const form = useCheckedForm({ defaultValues: { date: '', name: '' }, resolver: resolverOf(Holiday) });
  const { errors } = form.formState;

  const submit = form.handleSubmit(async (holiday) => {
    if ((await add(holiday)).error) return;
    form.reset();
    toast(t('holidays.added', { date: formatDate(holiday.date) }));
  });

  return (
    <Card title={t('holidays.addTitle')}>
      <form className="stack" noValidate onSubmit={submit}>
        <div className="fields">
          <TextField
            type="date"
            max="9999-12-31"
            label={t('holidays.date')}
            error={errors.date?.message}
            {...form.register('date')}
          />
          <TextField
            label={t('holidays.name')}
            hint={t('holidays.nameHint')}
            error={errors.name?.message}
            {...form.register('name')}
          />
        </div>
        <FailureNotice title={t('common.notSaved')} error={error} />
        <div>
          <Button type="submit" variant="primary" busy={isLoading}>
            {t('holidays.add')}
          </Button>
        </div>
      </form>
    </Card>
  );
}

function RemoveHoliday({ date, onClose }: { date: string; onClose: () => void }): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [remove, { isLoading, error }] = useRemoveHolidayMutation();
  const confirm = async (): Promise<void> => {
    if ((await remove(date)).error) return;
    toast(t('holidays.removed', { date: formatDate(date) }));
    onClose();
  };
  return (
    <ConfirmDialog
      title={t('holidays.removeTitle', { date: formatDate(date) })}
      confirmLabel={t('holidays.remove')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <p>{t('holidays.removeBody')}</p>
    </ConfirmDialog>
  );
}

function Calendar({ holidays }: { holidays: Holiday[] }): ReactElement {
  const { t } = useWords();
  const [showsPast, setShowsPast] = useState(false);
  const [removing, setRemoving] = useState<string>();
  // Half a day after a date has ended in UTC, it has ended everywhere.
  const cutoff = useServerNow() - 1.5 * DAY_MS;
  const ahead = holidays.filter(({ date }) => Date.parse(date) > cutoff);
  const rows = showsPast ? holidays : ahead;
  const columns: Column<Holiday>[] = [
    { header: t('holidays.date'), cell: ({ date }) => formatDate(date), nowrap: true },
    { header: t('holidays.name'), cell: ({ name }) => name },
    {
      header: t('holidays.remove'),
      hideHeader: true,
      align: 'end',
      cell: ({ date }) => (
        <Button
          variant="quiet"
          aria-label={t('common.remove', { item: formatDate(date) })}
          onClick={() => setRemoving(date)}
        >
          {t('holidays.remove')}
        </Button>
      ),
    },
  ];

  return (
    <div className="stack">
      {ahead.length < holidays.length && (
        <Choice label={t('holidays.showPast')} checked={showsPast} onChange={() => setShowsPast(!showsPast)} />
      )}
      {rows.length > 0 ? (
        <Table label={t('common.nav.holidays')} columns={columns} rows={rows} rowKey={({ date }) => date} />
      ) : (
        <EmptyState
          icon={CalendarDays}
          title={t('holidays.empty.title')}
          description={t('holidays.empty.description')}
        />
      )}
      {removing && <RemoveHoliday date={removing} onClose={() => setRemoving(undefined)} />}
    </div>
  );
}

export function HolidaysScreen(): ReactElement {
  const { t } = useWords();
  return (
    <Page
      title={t('common.nav.holidays')}
      description={t('holidays.description')}
      actions={
        <LinkButton to="/import?kind=holidays" icon={FileUp}>
          {t('common.nav.import')}
        </LinkButton>
      }
    >
      <AddHoliday />
      <Remote query={useHolidaysQuery()}>{(holidays) => <Calendar holidays={holidays} />}</Remote>
    </Page>
  );
}
