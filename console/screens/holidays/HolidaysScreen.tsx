import { CalendarDays, FileUp, Pencil, Trash2 } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { OperatorHoliday } from '#domain/api/chain';
import { nameIn } from '#domain/localized';
import { DAY_MS } from '#domain/time';
import { IconButton, LinkButton } from '../../components/Button';
import { Choice } from '../../components/Field';
import { EmptyState, Page } from '../../components/Page';
import { Remote } from '../../components/Remote';
import { Table, type Column } from '../../components/Table';
import { useHolidaysQuery } from '../../store/chain';
import { useServerNow } from '../../store/hooks';
import { formatDate } from '../../utils/format';
import { useWords } from '../../utils/strings';
import { AddHoliday, RemoveHoliday, RenameHoliday } from './HolidayForms';

function Calendar({ holidays }: { holidays: OperatorHoliday[] }): ReactElement {
  const { t, language } = useWords();
  const [showsPast, setShowsPast] = useState(false);
  const [removing, setRemoving] = useState<OperatorHoliday>();
  const [renaming, setRenaming] = useState<OperatorHoliday>();
  // Half a day after a date has ended in UTC, it has ended everywhere.
  const cutoff = useServerNow() - 1.5 * DAY_MS;
  const ahead = holidays.filter(({ date }) => Date.parse(date) > cutoff);
  const rows = showsPast ? holidays : ahead;
  const asListed = (day: OperatorHoliday): OperatorHoliday => holidays.find(({ date }) => date === day.date) ?? day;
  const columns: Column<OperatorHoliday>[] = [
    { header: t('holidays.date'), cell: ({ date }) => formatDate(date), nowrap: true },
    { header: t('holidays.name'), cell: (holiday) => nameIn(holiday, language) },
    {
      header: t('holidays.actions'),
      hideHeader: true,
      align: 'end',
      nowrap: true,
      cell: (holiday) => (
        <>
          <IconButton
            icon={Pencil}
            label={t('holidays.rename', { date: formatDate(holiday.date) })}
            onClick={() => setRenaming(holiday)}
          />
          <IconButton
            icon={Trash2}
            label={t('common.remove', { item: formatDate(holiday.date) })}
            onClick={() => setRemoving(holiday)}
          />
        </>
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
      {renaming && <RenameHoliday holiday={asListed(renaming)} onClose={() => setRenaming(undefined)} />}
      {removing && <RemoveHoliday holiday={asListed(removing)} onClose={() => setRemoving(undefined)} />}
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
