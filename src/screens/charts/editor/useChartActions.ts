import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useConfirm, useToast } from '../../../components/ui';
import { selectDraft } from '../../../store/charts/draftSlice';
import { selectChart } from '../../../store/charts/slice';
import { deleteDraftChart, duplicateDraft, saveDraft } from '../../../store/charts/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { AppThunk } from '../../../store/types';

type Action = 'save' | 'duplicate' | 'delete';
type Progress = { action: Action; state: 'running' | 'done' | 'failed' } | null;

interface ChartActions {
  isSaved: boolean;
  running: Action | null;
  failed: Action | null;
  save(): void;
  duplicate(): void;
  remove(): void;
}

export function useChartActions(): ChartActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const isInList = useAppSelector((state) => selectChart(state, selectDraft(state).id) !== undefined);
  // Read as the editor opens, so that its title and buttons hold still while it saves or closes.
  const [isSaved] = useState(isInList);
  const [progress, setProgress] = useState<Progress>(null);
  const isRunning = useRef(false);

  // It leaves from an effect, by which time the guard knows that nothing is unsaved.
  useEffect(() => {
    if (progress?.state !== 'done') return;
    toast((t) => t(`charts.editor.done.${progress.action}`));
    if (progress.action !== 'duplicate' && navigation.isFocused()) navigation.goBack();
  }, [progress, navigation, toast]);

  const run = async (action: Action, write: AppThunk<Promise<void>>): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setProgress({ action, state: 'running' });
    const state = await dispatch(write).then(
      () => 'done' as const,
      () => 'failed' as const,
    );
    setProgress({ action, state });
    isRunning.current = false;
  };

  return {
    isSaved,
    running: progress?.state === 'running' ? progress.action : null,
    failed: progress?.state === 'failed' ? progress.action : null,
    save: () => run('save', saveDraft()),
    duplicate: () => run('duplicate', duplicateDraft()),
    async remove() {
      const agrees = await confirm((t) => ({
        title: t('charts.editor.deleteTitle'),
        message: t('charts.editor.deleteMessage'),
        confirmLabel: t('charts.editor.deleteConfirm'),
      }));
      if (agrees) await run('delete', deleteDraftChart());
    },
  };
}
