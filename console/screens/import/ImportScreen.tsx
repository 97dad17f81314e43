import { useState, type ReactElement } from 'react';
import type { ImportResult } from '#domain/api/imports';
import { IMPORT_KINDS, IMPORT_LIMITS, inMegabytes, type ImportKind } from '#domain/importFields';
import { Button, LinkButton } from '../../components/Button';
import { Choice } from '../../components/Field';
import { FileDrop } from '../../components/FileDrop';
import { Notice } from '../../components/Notice';
import { Card, Page } from '../../components/Page';
import { Table } from '../../components/Table';
import { strings } from '../../utils/strings';
import { ACCEPTED_FILES } from './FileCard';
import styles from './Import.module.css';
import { ImportReview } from './ImportReview';
import { Outcome } from './Outcome';
import type { ImportDraft } from './useImport';

const words = strings.imports;

interface StartProps {
  kind: ImportKind;
  onKind: (kind: ImportKind) => void;
  onFiles: (files: File[]) => void;
}

function Start({ kind, onKind, onFiles }: StartProps): ReactElement {
  const { fileBytes, rows } = IMPORT_LIMITS[kind];
  const [headers = [], ...example] = words.example[kind].rows;
  return (
    <>
      <fieldset>
        <legend className={styles.legend}>{words.kind}</legend>
        <div className={styles.kinds}>
          {IMPORT_KINDS.map((option) => (
            <Choice
              key={option}
              type="radio"
              name="kind"
              {...words.kinds[option]}
              checked={option === kind}
              onChange={() => onKind(option)}
            />
          ))}
        </div>
      </fieldset>
      <FileDrop
        title={words.drop.title}
        hint={words.drop.hint(inMegabytes(fileBytes), rows)}
        label={words.drop.choose}
        variant="primary"
        accept={ACCEPTED_FILES}
        onFiles={onFiles}
      />
      <Card title={words.example.title} description={words.example[kind].note}>
        <Table
          label={words.example.title}
          columns={headers.map((header, at) => ({ header, cell: (row: string[]) => row[at], nowrap: true }))}
          rows={example}
          rowKey={(_, at) => at}
        />
      </Card>
    </>
  );
}

export function ImportScreen(): ReactElement {
  const [kind, setKind] = useState<ImportKind>('stores');
  const [draft, setDraft] = useState<ImportDraft>();
  const [imported, setImported] = useState<ImportResult>();
  const [refusal, setRefusal] = useState<string>();

  const choose = async ([chosen]: File[]): Promise<void> => {
    if (!chosen) return;
    const { fileBytes } = IMPORT_LIMITS[kind];
    if (chosen.size > fileBytes) return setRefusal(words.drop.tooLarge(chosen.name, inMegabytes(fileBytes)));
    // A copy, so that what is imported is what was previewed, even if the file is saved again meanwhile.
    const bytes = await chosen.arrayBuffer().catch(() => null);
    if (!bytes) return setRefusal(words.drop.unreadable(chosen.name));
    // The next file is usually the last one mended: its columns are the same, but its rows may have moved.
    const { columns, defaults } = draft?.options ?? {};
    setDraft({ kind, file: new File([bytes], chosen.name), options: { columns, defaults } });
    setRefusal(undefined);
  };
  const startAgain = (): void => {
    setDraft(undefined);
    setImported(undefined);
    setRefusal(undefined);
  };

  return (
    <Page title={words.title} description={words.description}>
      {refusal && <Notice tone="bad">{refusal}</Notice>}
      {!draft && <Start kind={kind} onKind={setKind} onFiles={choose} />}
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
        <Card title={words.done.title(draft.file.name)}>
          <Outcome kind={kind} result={imported} />
          <div className="row">
            <Button variant="primary" autoFocus onClick={startAgain}>
              {words.done.again}
            </Button>
            {kind === 'stores' && <LinkButton to="/stores">{words.done.stores}</LinkButton>}
          </div>
        </Card>
      )}
    </Page>
  );
}
