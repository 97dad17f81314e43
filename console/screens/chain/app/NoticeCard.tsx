import { useState, type ReactElement } from 'react';
import type { ChainNotice } from '#domain/api/appStatus';
import { Button } from '../../../components/Button';
import { Badge } from '../../../components/Notice';
import { Card } from '../../../components/Page';
import { useRemoveNoticeMutation } from '../../../store/appStatus';
import { useServerNow } from '../../../store/hooks';
import { formatMoment } from '../../../utils/format';
import { useWords } from '../../../utils/strings';
import { NoticeDialog } from './NoticeDialog';
import { RemoveDialog } from './RemoveDialog';

function Summary({ text, startsAt, endsAt }: ChainNotice): ReactElement {
  const { t } = useWords();
  const now = useServerNow();
  const state = now < Date.parse(startsAt) ? 'planned' : now < Date.parse(endsAt) ? 'showing' : 'ended';
  return (
    <>
      <p className="row">
        <Badge tone={state === 'showing' ? 'good' : 'plain'}>{t(`appStatus.notice.states.${state}`)}</Badge>
        {t('appStatus.notice.period', { from: formatMoment(startsAt), until: formatMoment(endsAt) })}
      </p>
      {Object.entries(text).map(([language, words]) => (
        <p key={language} lang={language} className="cellText">
          {words}
        </p>
      ))}
    </>
  );
}

export function NoticeCard({ notice }: { notice: ChainNotice | null }): ReactElement {
  const { t } = useWords();
  const [remove] = useRemoveNoticeMutation();
  const [isEditing, setEditing] = useState(false);
  const [removing, setRemoving] = useState<ChainNotice | null>(null);
  return (
    <Card
      title={t('appStatus.notice.title')}
      description={t('appStatus.notice.description')}
      actions={
        <>
          {notice && (
            <Button variant="quiet" onClick={() => setRemoving(notice)}>
              {t('appStatus.notice.remove')}
            </Button>
          )}
          <Button onClick={() => setEditing(true)}>{t(`appStatus.notice.${notice ? 'edit' : 'write'}`)}</Button>
        </>
      }
    >
      {notice ? <Summary {...notice} /> : <p className="soft">{t('appStatus.notice.none')}</p>}
      {isEditing && <NoticeDialog notice={notice} onClose={() => setEditing(false)} />}
      {removing && (
        <RemoveDialog
          title={t('appStatus.notice.removeTitle')}
          body={t('appStatus.notice.removeBody')}
          done={t('appStatus.notice.removed')}
          remove={() => remove({ version: removing.version })}
          onClose={() => setRemoving(null)}
        />
      )}
    </Card>
  );
}
