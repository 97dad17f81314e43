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
import { formatMonth } from '../../utils/format';
import { strings } from '../../utils/strings';
import { PrizeList } from './DrawRecord';
import { PrizeForm, usePrizeEditor } from './PrizeForm';

const words = strings.draw.run;

function RunDialog({ draw, onClose }: { draw: OperatorDraw; onClose: () => void }): ReactElement {
  const toast = useToast();
  // What is confirmed must be what is run, though another admin may have changed the prizes.
  const latest = useDrawsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [run, { isLoading, error }] = useRunDrawMutation();
  const prizes = countPrizes(draw.prizes);

  // The dialog goes when the list shows the draw as run, whoever ran it.
  const confirm = async (): Promise<void> => {
    const { data } = await run(draw.month);
    if (data) toast(words.done(data.winners));
  };

  return (
    <ConfirmDialog
      title={words.title(formatMonth(draw.month))}
      confirmLabel={words.action}
      busy={isLoading || latest.isFetching}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <p>{words.body(Math.min(prizes, draw.entrants), draw.entrants)}</p>
      <PrizeList prizes={draw.prizes} />
      {prizes > draw.entrants && <Notice>{words.leftOver(prizes - draw.entrants)}</Notice>}
      <Notice tone="warn">{words.final}</Notice>
    </ConfirmDialog>
  );
}

export function PendingDraw({ draw, earlier }: { draw: OperatorDraw; earlier?: OperatorDraw }): ReactElement {
  const editor = usePrizeEditor(draw);
  const [confirming, setConfirming] = useState(false);
  const obstacle =
    (!draw.ended && words.notEnded) || (editor.dirty && words.unsaved) || (draw.prizes.length === 0 && words.noPrizes);

  return (
    <div className="stack">
      <Card
        title={formatMonth(draw.month)}
        description={obstacle}
        actions={
          <Button variant="primary" icon={Dices} disabled={Boolean(obstacle)} onClick={() => setConfirming(true)}>
            {words.action}
          </Button>
        }
      >
        <Figures
          figures={[
            [strings.draw.figures.entrants, draw.entrants],
            [strings.draw.figures.prizes, countPrizes(draw.prizes)],
          ]}
        />
      </Card>
      <PrizeForm month={draw.month} editor={editor} earlier={earlier} />
      {confirming && <RunDialog draw={draw} onClose={() => setConfirming(false)} />}
    </div>
  );
}
