import { ArrowRight } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { AuditChange, AuditEntry } from '#domain/api/audit';
import { Button } from '../../components/Button';
import { useWords } from '../../utils/strings';
import styles from './Activity.module.css';
import { describeChange } from './describeChange';
import { describeEvent } from './describeEvent';

const FOLDED = { changes: 4, characters: 160 };

function Changes({ changes, count }: { changes: AuditChange[]; count: number }): ReactElement {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  const lines = changes.map(describeChange);
  const isLong = (text: string): boolean => text.length > FOLDED.characters;
  const folds = lines.length > FOLDED.changes || lines.some(({ from, to }) => isLong(from) || isLong(to));
  const shown = (text: string): string =>
    !isOpen && isLong(text) ? `${text.slice(0, FOLDED.characters)}…` : text || t('activity.values.none');

  return (
    <>
      <dl className={styles.changes}>
        {(isOpen ? lines : lines.slice(0, FOLDED.changes)).map(({ label, from, to }, index) => (
          <div key={index}>
            <dt>{label}</dt>
            <dd>
              <span className="soft">{shown(from)}</span>
              <ArrowRight role="img" aria-label={t('activity.became')} />
              <span>{shown(to)}</span>
            </dd>
          </div>
        ))}
      </dl>
      {isOpen && count > lines.length && (
        <p className="caption">
          {t('activity.more', { count: count - lines.length })} {changes[0]?.storeId && t('activity.moreByStore')}
        </p>
      )}
      {folds && (
        <Button variant="quiet" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
          {t(isOpen ? 'activity.showLess' : 'activity.showAll')}
        </Button>
      )}
    </>
  );
}

/** What was done. An entry that was stored without an event has only its English summary. */
export function Entry({ event, summary, changes, changeCount, imageUrl }: AuditEntry): ReactElement {
  const { t } = useWords();
  const sentence = event && describeEvent(event);
  return (
    <div className={styles.entry}>
      {imageUrl && <img src={imageUrl} alt={t('activity.picture')} loading="lazy" />}
      <div className="cellText">
        <p lang={sentence ? undefined : 'en'}>{sentence ?? summary}</p>
        {changes.length > 0 && <Changes changes={changes} count={changeCount} />}
      </div>
    </div>
  );
}
