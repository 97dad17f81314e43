import { Dices } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { OperatorDraw } from '#domain/api/draws';
import { countPrizes } from '#domain/draw';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Card, Figures } from '../../components/Page';
import { useDrawsQuery, useRunDrawMutation } from '../../store/draws';
import { useToast } from '../../store/hooks';
import { isOutdated } from '../../utils/failure';
import { formatMonth } from '../../utils/format';
import { useWords } from '../../utils/strings';
import { PrizeList } from './DrawRecord';
import { PrizeForm, usePrizeEditor } from './PrizeForm';
import { Unverified } from './Unverified';

function RunDialog({ latest, onClose }: { latest: OperatorDraw; onClose: () => void }): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const { isFetching } = useDrawsQuery();
  const [run, { isLoading, isUninitialized, error }] = useRunDrawMutation();
  // The question changes only together with the word that it has.
  const [asked, setAsked] = useState(latest);
  const draw = isOutdated(error) ? latest : asked;
  const prizes = countPrizes(draw.prizes);
  const entrants = t('draw.entrantCount', { count: draw.entrants });

  // The dialog goes when the list shows the draw as run, whoever ran it.
  const confirm = async (): Promise<void> => {
    setAsked(draw);
    const { data } = await run({ month: draw.month, version: draw.version });
    if (data) toast(t('draw.run.done', { count: data.winners }));
  };

  return (
    <ConfirmDialog
      title={t('draw.run.title', { month: formatMonth(draw.month) })}
      confirmLabel={t('draw.run.action')}
      busy={isLoading || (!isUninitialized && isFetching)}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <p>{t('draw.run.body', { count: Math.min(prizes, draw.entrants), entrants })}</p>
      <PrizeList prizes={draw.prizes} />
      {prizes > draw.entrants && <Notice>{t('draw.run.leftOver', { count: prizes - draw.entrants })}</Notice>}
      <Notice tone="warn">{t('draw.run.final')}</Notice>
    </ConfirmDialog>
  );
}

export function PendingDraw({ draw, earlier }: { draw: OperatorDraw; earlier?: OperatorDraw }): ReactElement {
  const { t } = useWords();
  const editor = usePrizeEditor(draw);
  const { refetch } = useDrawsQuery();
  const [step, setStep] = useState<'checking' | 'confirming'>();
  const obstacle =
    (!draw.ended && t('draw.run.notEnded')) ||
    (editor.dirty && t('draw.run.unsaved')) ||
    (draw.prizes.length === 0 && t('draw.run.noPrizes'));

  // What is confirmed must be what is run, though another admin may have changed the prizes.
  const ask = async (): Promise<void> => {
    setStep('checking');
    const { error } = await refetch();
    setStep(error ? undefined : 'confirming');
  };

  return (
    <div className="stack">
      <Card
        title={formatMonth(draw.month)}
        description={obstacle}
        actions={
          <Button variant="primary" icon={Dices} disabled={Boolean(obstacle)} busy={step === 'checking'} onClick={ask}>
            {t('draw.run.action')}
          </Button>
        }
      >
        <Figures
          figures={[
            [t('draw.figures.entrants'), draw.entrants],
            [t('draw.figures.prizes'), countPrizes(draw.prizes)],
          ]}
        />
        <Unverified draw={draw} />
      </Card>
      <PrizeForm editor={editor} earlier={earlier} />
      {step === 'confirming' && <RunDialog latest={draw} onClose={() => setStep(undefined)} />}
    </div>
  );
}
