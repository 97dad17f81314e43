import { Undo2 } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import type { ImportResult } from '#domain/api/imports';
import { IMPORT_KINDS, IMPORT_LIMITS, MB, type ImportKind, type TextEncoding } from '#domain/importFields';
import { Button, LinkButton } from '../../components/Button';
import { Choice } from '../../components/Field';
import { FileDrop } from '../../components/FileDrop';
import { Notice } from '../../components/Notice';
import { Card, Page } from '../../components/Page';
import { Table } from '../../components/Table';
import { useAppDispatch } from '../../store/hooks';
import { storesApi } from '../../store/stores';
import { useWords } from '../../utils/strings';
import { usualTimeZone } from '../../utils/timeZones';
import { EarlierImports, UndoDialog } from './EarlierImports';
import { ACCEPTED_FILES } from './FileCard';
import styles from './Import.module.css';
import { ImportReview } from './ImportReview';
import { nextOptions } from './nextOptions';
import { Outcome } from './Outcome';
import { RemoveSamples } from './RemoveSamples';
import type { ImportDraft } from './useImport';

interface StartProps {
  kind: ImportKind;
  onKind: (kind: ImportKind) => void;
  onFiles: (files: File[]) => void;
}

function Start({ kind, onKind, onFiles }: StartProps): ReactElement {
  const { t } = useWords();
  const { fileBytes, rows } = IMPORT_LIMITS[kind];
  const [headers = [], ...example] = t(`imports.example.${kind}.rows`)
    .split('\n')
    .map((line) => line.split(','));
  return (
    <>
      <fieldset>
        <legend className={styles.legend}>{t('imports.kind')}</legend>
        <div className={styles.kinds}>
          {IMPORT_KINDS.map((option) => (
            <Choice
              key={option}
              type="radio"
              name="kind"
              label={t(`imports.kinds.${option}.label`)}
              hint={t(`imports.kinds.${option}.hint`)}
              checked={option === kind}
              onChange={() => onKind(option)}
            />
          ))}
        </div>
      </fieldset>
      <FileDrop
        title={t('imports.drop.title')}
        hint={t('imports.drop.hint', { megabytes: fileBytes / MB, rows })}
        label={t('imports.drop.choose')}
        variant="primary"
        accept={ACCEPTED_FILES}
        onFiles={onFiles}
      />
      <Card title={t('imports.example.title')} description={t(`imports.example.${kind}.note`)}>
        <Table
          label={t('imports.example.title')}
          columns={headers.map((header, at) => ({ header, cell: (row: string[]) => row[at], nowrap: true }))}
          rows={example}
          rowKey={(_, at) => at}
        />
      </Card>
      {kind === 'waits' && <EarlierImports />}
      {kind === 'waits' && <RemoveSamples />}
    </>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const [search, setSearch] = useSearchParams();
  const [draft, setDraft] = useState<ImportDraft>();
  const [encoding, setEncoding] = useState<TextEncoding>();
  const [imported, setImported] = useState<ImportResult>();
  const [isUndoing, setUndoing] = useState(false);
  const [refusal, setRefusal] = useState<{ why: 'tooLarge' | 'unreadable'; name: string }>();
  const kind = draft?.kind ?? IMPORT_KINDS.find((known) => known === search.get('kind')) ?? 'stores';
  const { fileBytes } = IMPORT_LIMITS[kind];
  if (draft?.options.encoding && draft.options.encoding !== encoding) setEncoding(draft.options.encoding);

  const choose = async ([chosen]: File[]): Promise<void> => {
    if (!chosen) return;
    if (chosen.size > fileBytes) return setRefusal({ why: 'tooLarge', name: chosen.name });
    // A copy, so that what is imported is what was previewed, even if the file is saved again meanwhile.
    const bytes = await chosen.arrayBuffer().catch(() => null);
    if (!bytes) return setRefusal({ why: 'unreadable', name: chosen.name });
    const { data: stores } = await dispatch(storesApi.endpoints.stores.initiate(undefined, { subscribe: false }));
    const known = { options: draft?.options, encoding, timeZone: usualTimeZone(stores) };
    setDraft({ kind, file: new File([bytes], chosen.name), options: nextOptions(kind, bytes, known) });
    setRefusal(undefined);
  };
  const startAgain = (): void => {
    setDraft(undefined);
    setImported(undefined);
    setUndoing(false);
    setRefusal(undefined);
  };

  return (
    <Page title={t('imports.title')} description={t('imports.description')}>
      {refusal && (
        <Notice tone="bad">
          {t(`imports.drop.${refusal.why}`, { name: refusal.name, megabytes: fileBytes / MB })}
        </Notice>
      )}
      {!draft && (
        <Start
          kind={kind}
          onKind={(chosen) => setSearch({ kind: chosen }, { replace: true, flushSync: true })}
          onFiles={choose}
        />
      )}
      {draft && !imported && (
        <ImportReview
          draft={draft}
          onChange={setDraft}
          onFiles={choose}
          onCancel={startAgain}
          onImported={setImported}
        />
      )}
      {draft && imported && (
        <Card title={t('imports.done.title', { name: draft.file.name })}>
          <Outcome kind={kind} result={imported} />
          <div className="row">
            <Button variant="primary" autoFocus onClick={startAgain}>
              {t('imports.done.again')}
            </Button>
            {kind !== 'waits' && <LinkButton to={`/${kind}`}>{t(`imports.done.${kind}`)}</LinkButton>}
            {imported.importId && (
              <Button icon={Undo2} onClick={() => setUndoing(true)}>
                {t('common.undo')}
              </Button>
            )}
          </div>
          {isUndoing && imported.importId && (
            <UndoDialog
              target={{
                id: imported.importId,
                fileName: draft.file.name,
                added: imported.created,
                replaced: imported.updated,
              }}
              onClose={(isUndone) => (isUndone ? startAgain() : setUndoing(false))}
            />
          )}
        </Card>
      )}
    </Page>
  );
}
