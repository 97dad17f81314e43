import { useEffect, useRef, useState } from 'react';
import { refusalOf } from '#domain/api/failure';
import type { ImportOptions, ImportResult, ImportTable } from '#domain/api/imports';
import type { ImportKind } from '#domain/importFields';
import { useAppDispatch, useToast } from '../../store/hooks';
import { sendImport, type ImportVerdict, type Progress } from '../../store/imports';
import { t } from '../../utils/strings';

/** Long enough to finish typing a default before the file is checked again. */
const PAUSE_MS = 400;
const STARTING: Progress = { phase: 'uploading', fraction: 0 };

export interface ImportDraft {
  kind: ImportKind;
  file: File;
  options: ImportOptions;
}

export interface ImportState {
  /** The latest verdict. While `progress` is set it may be of an earlier draft. */
  verdict?: ImportVerdict;
  /** The file as last understood, which outlasts a request that failed. */
  table?: ImportTable;
  progress?: Progress;
  applying: boolean;
  /** The preview was made again, because what is stored changed after the last one. */
  isRedone: boolean;
  apply(): Promise<void>;
}

/** Checks the draft again whenever it changes. Only the draft that was checked last can be applied. */
export function useImport(
  draft: ImportDraft,
  onChange: (draft: ImportDraft) => void,
  onImported: (result: ImportResult) => void,
): ImportState {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [checked, setChecked] = useState<{ draft: ImportDraft; verdict: ImportVerdict }>();
  const [understood, setUnderstood] = useState<{ file: File; table: ImportTable }>();
  const [progress, setProgress] = useState(STARTING);
  const [applying, setApplying] = useState(false);
  const [redone, setRedone] = useState<ImportDraft>();
  const isShown = useRef(true);

  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  useEffect(() => {
    const stale = new AbortController();
    const timer = setTimeout(async () => {
      const verdict = await dispatch(
        sendImport({ ...draft, dryRun: true, signal: stale.signal, onProgress: setProgress }),
      );
      if (stale.signal.aborted) return;
      const table = (verdict.result ?? verdict.rejection)?.table;
      if (table) setUnderstood({ file: draft.file, table });
      setChecked({ draft, verdict });
      setProgress(STARTING);
    }, PAUSE_MS);
    return () => {
      clearTimeout(timer);
      stale.abort();
    };
  }, [dispatch, draft]);

  /** With no reply, the file is checked again. If nothing in it is left to import, it went in as it was previewed. */
  async function findOut(lost: ImportVerdict): Promise<ImportVerdict> {
    const { result } = await dispatch(sendImport({ ...draft, dryRun: true, onProgress: setProgress }));
    const previewed = checked?.verdict.result;
    const isIn = result && result.created + result.updated === 0;
    return isIn && previewed ? { result: { ...previewed, preview: undefined } } : lost;
  }

  // An import goes on when the operator moves to another page, so its end is told in a toast too.
  async function apply(): Promise<void> {
    const options = { ...draft.options, previewed: checked?.verdict.result?.preview?.token };
    setApplying(true);
    const reply = await dispatch(sendImport({ ...draft, options, dryRun: false, onProgress: setProgress }));
    const verdict = reply.rejection && !refusalOf(reply.rejection.failure) ? await findOut(reply) : reply;
    setApplying(false);
    setProgress(STARTING);
    if (verdict.result) {
      toast(t('imports.done.title', { name: draft.file.name }));
      onImported(verdict.result);
    } else if (isShown.current && refusalOf(verdict.rejection.failure, 'preview_outdated', 'store_changed')) {
      const again = { ...draft };
      setRedone(again);
      onChange(again);
    } else {
      toast(t(refusalOf(verdict.rejection.failure) ? 'imports.status.failed' : 'imports.status.unsure'), 'bad');
      setChecked({ draft, verdict });
    }
  }

  return {
    verdict: checked?.draft.file === draft.file ? checked.verdict : undefined,
    table: understood?.file === draft.file ? understood.table : undefined,
    progress: applying || checked?.draft !== draft ? progress : undefined,
    applying,
    isRedone: redone === draft && !applying,
    apply,
  };
}
