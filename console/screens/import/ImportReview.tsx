import { ArrowDown } from 'lucide-react';
import { useRef, type ReactElement } from 'react';
import type { ImportOptions, ImportResult } from '#domain/api/imports';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Card } from '../../components/Page';
import pageStyles from '../../components/Page.module.css';
import { classes } from '../../utils/classes';
import { failureMessage } from '../../utils/failure';
import { strings } from '../../utils/strings';
import { ColumnsCard } from './ColumnsCard';
import { DefaultsCard, WholeFileStore } from './Defaults';
import { FileCard } from './FileCard';
import styles from './Import.module.css';
import { Outcome } from './Outcome';
import { ProblemsCard } from './ProblemsCard';
import { useImport, type ImportDraft, type ImportState } from './useImport';

const words = strings.imports;

interface Props {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
  onFiles: (files: File[]) => void;
  onCancel: () => void;
  onImported: (result: ImportResult) => void;
}

function statusOf({ progress, applying, verdict }: ImportState): string {
  if (progress) return words.status[progress.phase === 'saving' && !applying ? 'comparing' : progress.phase];
  const { result, failure, error } = verdict ?? {};
  if (result) return words.status.summary(result.created, result.updated);
  if (failure?.problemCount)
    return `${words.problems.title(failure.problemCount)}. ${failure.error.rows?.[0]?.message}`;
  return failure?.error.message ?? failureMessage(error);
}

export function ImportReview({ draft, onChange, onFiles, onCancel, onImported }: Props): ReactElement {
  const state = useImport(draft, onImported);
  const { verdict, table, progress, applying } = state;
  const details = useRef<HTMLDivElement>(null);
  const { kind, options } = draft;
  const { result, failure } = verdict ?? {};
  const change = (changes: ImportOptions): void => onChange({ ...draft, options: { ...options, ...changes } });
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
        {table && kind === 'stores' && <DefaultsCard message={failure?.error.message} {...settings} />}
        <div ref={details} className="stack">
          {Boolean(options.skipRows?.length) && (
            <Notice
              tone="warn"
              action={<Button onClick={() => change({ skipRows: [] })}>{words.problems.unskip}</Button>}
            >
              {words.problems.skipped(options.skipRows ?? [])}
            </Notice>
          )}
          {failure?.problemCount && <ProblemsCard failure={failure} {...settings} />}
          {result && (
            <Card title={words.preview.title}>
              <Outcome kind={kind} result={result} />
            </Card>
          )}
        </div>
      </fieldset>
      <div className={classes('row', pageStyles.saveBar)}>
        <div className={styles.status} data-blocked={blocked}>
          <span role="status">{statusOf(state)}</span>
          {progress && <progress aria-label={statusOf(state)} value={progress.fraction} />}
        </div>
        {!progress && (result || failure?.problemCount) && (
          <Button variant="quiet" icon={ArrowDown} onClick={() => details.current?.scrollIntoView()}>
            {words.status.show}
          </Button>
        )}
        <Button disabled={applying} onClick={onCancel}>
          {strings.common.cancel}
        </Button>
        {blocked && !failure?.problemCount && <Button onClick={() => change({})}>{strings.common.retry}</Button>}
        <Button
          variant="primary"
          busy={applying}
          disabled={!applying && (!!progress || !toImport)}
          onClick={state.apply}
        >
          {words.apply(kind, toImport)}
        </Button>
      </div>
    </>
  );
}
