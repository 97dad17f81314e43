import { ArrowDown } from 'lucide-react';
import { useRef, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import type { ImportOptions, ImportResult } from '#domain/api/imports';
import { Button } from '../../components/Button';
import { Card } from '../../components/Page';
import pageStyles from '../../components/Page.module.css';
import { classes } from '../../utils/classes';
import { failureMessage } from '../../utils/failure';
import { useWords, type T } from '../../utils/strings';
import { ColumnsCard } from './ColumnsCard';
import { Decisions } from './Decisions';
import { DefaultsCard, WholeFileStore } from './Defaults';
import { FileCard } from './FileCard';
import styles from './Import.module.css';
import { Outcome, WARNINGS } from './Outcome';
import { ProblemsCard } from './ProblemsCard';
import { useImport, type ImportDraft, type ImportState } from './useImport';
import { problemText } from './wording';

interface Props {
  draft: ImportDraft;
  onChange: Dispatch<SetStateAction<ImportDraft | undefined>>;
  onFiles: (files: File[]) => void;
  onCancel: () => void;
  onImported: (result: ImportResult) => void;
}

function statusOf(t: T, { progress, verdict }: ImportState): string {
  if (progress) return t(`imports.status.${progress.phase}`);
  const { result, rejection } = verdict ?? {};
  if (result) {
    const { created, updated, unchanged } = result;
    // The warnings themselves may be far below the button.
    const hasWarnings = result.codedNotes.some(({ code }) => WARNINGS.includes(code));
    if (created + updated > 0) return t(`imports.status.${hasWarnings ? 'warned' : 'summary'}`, { created, updated });
    const isAllStored = unchanged > 0 && !result.codedNotes.some(({ code }) => code === 'overtaken');
    return t(isAllStored ? 'imports.status.allStored' : 'imports.status.nothing');
  }
  const { problemCount: count, rows: [first] = [], problem, badDefault, failure } = rejection ?? {};
  if (badDefault) return t('imports.status.badDefault');
  if (count && first) {
    return t('imports.problems.status', {
      problems: t('imports.problems.title', { count }),
      first: problemText(first),
    });
  }
  return problem ? problemText(problem) : failureMessage(failure);
}

export function ImportReview({ draft, onChange, onFiles, onCancel, onImported }: Props): ReactElement {
  const { t } = useWords();
  const state = useImport(draft, onChange, onImported);
  const { verdict, table, progress, applying, isRedone } = state;
  const details = useRef<HTMLDivElement>(null);
  const { kind, options } = draft;
  const { result, rejection } = verdict ?? {};
  const change = (changes: ImportOptions): void =>
    onChange((latest) => latest && { ...latest, options: { ...latest.options, previewFrom: undefined, ...changes } });
  const settings = { options, onChange: change };
  const toImport = result ? result.created + result.updated : 0;
  const blocked = !progress && !result;

  return (
    <>
      <fieldset className={styles.review} disabled={applying}>
        <FileCard draft={draft} table={table} onChange={change} onFiles={onFiles} />
        {table && (
          <ColumnsCard kind={kind} table={table} {...settings}>
            {kind === 'waits' && !table.columns.code && <WholeFileStore {...settings} />}
          </ColumnsCard>
        )}
        {table && kind === 'stores' && <DefaultsCard badDefault={rejection?.badDefault} {...settings} />}
        <div ref={details} className="stack">
          <Decisions {...settings} />
          {rejection?.problemCount && <ProblemsCard kind={kind} rejection={rejection} {...settings} />}
          {result && (
            <Card title={t('imports.preview.title')}>
              <Outcome kind={kind} result={result} from={options.previewFrom} onChange={change} />
            </Card>
          )}
        </div>
      </fieldset>
      <div className={classes('row', pageStyles.saveBar)}>
        <div className={styles.status} data-blocked={blocked || isRedone}>
          {isRedone && <span role="alert">{t('imports.preview.outdated')}</span>}
          <span role="status">{statusOf(t, state)}</span>
          {progress && <progress aria-label={statusOf(t, state)} value={progress.fraction} />}
        </div>
        {!progress && (result || rejection?.problemCount) && (
          <Button variant="quiet" icon={ArrowDown} onClick={() => details.current?.scrollIntoView()}>
            {t('imports.status.show')}
          </Button>
        )}
        <Button disabled={applying} onClick={onCancel}>
          {t('common.cancel')}
        </Button>
        {blocked && !rejection?.table && <Button onClick={() => change({})}>{t('common.retry')}</Button>}
        <Button
          variant="primary"
          busy={applying}
          disabled={!applying && (!!progress || !toImport)}
          onClick={state.apply}
        >
          {toImport > 0 ? t(`imports.apply.${kind}`, { count: toImport }) : t('imports.apply.none')}
        </Button>
      </div>
    </>
  );
}
