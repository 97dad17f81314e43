import { Copy, Plus, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod';
import { Prize, type OperatorDraw, type PrizesInput } from '#domain/api/draws';
import { refusalOf } from '#domain/api/failure';
import { LIMITS } from '#domain/limits';
import { Button, IconButton } from '../../components/Button';
import { TextField } from '../../components/Field';
import { FailureNotice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useSavePrizesMutation } from '../../store/draws';
import { useToast } from '../../store/hooks';
import { formatMonth, parseNumber } from '../../utils/format';
import { useEditor, type Editor } from '../../utils/hooks/useEditor';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';
import { ConflictDialog } from './ConflictDialog';
import styles from './Draw.module.css';
import { PrizeList } from './DrawRecord';

const TypedPrizes = z.object({
  prizes: z.array(Prize.extend({ count: z.string().transform(parseNumber).pipe(Prize.shape.count) })),
});
type PrizeEditor = Editor<OperatorDraw, z.input<typeof TypedPrizes>, PrizesInput>;

const toValues = ({ prizes }: OperatorDraw): z.input<typeof TypedPrizes> => ({
  prizes: prizes.map(({ name, count }) => ({ name, count: String(count) })),
});

export function usePrizeEditor(draw: OperatorDraw): PrizeEditor {
  return useEditor({ draftKey: `draw.${draw.month}`, saved: draw, toValues, resolver: resolverOf(TypedPrizes) });
}

interface Props {
  /** As last loaded. */
  draw: OperatorDraw;
  editor: PrizeEditor;
  /** The nearest earlier month with prizes. */
  earlier?: OperatorDraw;
}

export function PrizeForm({ draw, editor: { form, dirty, base, rebase }, earlier }: Props): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [save, { isLoading, error, reset }] = useSavePrizesMutation();
  const { fields, append, remove, replace } = useFieldArray({ control: form.control, name: 'prizes' });
  const errors = form.formState.errors.prizes;
  const conflict = refusalOf(error, 'prizes_changed');

  const saveOver = ({ month, version }: OperatorDraw): ReturnType<typeof form.handleSubmit> =>
    form.handleSubmit(async ({ prizes }) => {
      const { data } = await save({ month, prizes, version });
      if (!data) return;
      rebase(data);
      toast(t('draw.prizes.saved'));
    });

  return (
    <Card title={t('draw.prizes.title')} description={t('draw.prizes.hint')}>
      <form className="stack" noValidate onSubmit={saveOver(base)}>
        {fields.length === 0 ? (
          <p className="soft">{t('draw.prizes.none')}</p>
        ) : (
          <div className={styles.prizes}>
            <span aria-hidden>{t('draw.prizes.name')}</span>
            <span aria-hidden>{t('draw.prizes.count')}</span>
            <span />
            {fields.map(({ id }, index) => (
              <div key={id}>
                <TextField
                  label={t('draw.prizes.nameOf', { position: index + 1 })}
                  hideLabel
                  readOnly={isLoading}
                  error={errors?.[index]?.name?.message}
                  {...form.register(`prizes.${index}.name`)}
                />
                <TextField
                  label={t('draw.prizes.countOf', { position: index + 1 })}
                  hideLabel
                  readOnly={isLoading}
                  inputMode="numeric"
                  error={errors?.[index]?.count?.message}
                  {...form.register(`prizes.${index}.count`)}
                />
                <IconButton
                  icon={X}
                  label={t('draw.prizes.remove', { position: index + 1 })}
                  onClick={() => remove(index)}
                />
              </div>
            ))}
          </div>
        )}
        <FailureNotice title={t('common.notSaved')} error={dirty && !conflict && error} />
        <div className="row">
          <Button
            icon={Plus}
            disabled={fields.length >= LIMITS.prizeKinds}
            onClick={() => append({ name: '', count: '1' })}
          >
            {t('draw.prizes.add')}
          </Button>
          {fields.length === 0 && earlier && (
            <Button icon={Copy} onClick={() => replace(toValues(earlier).prizes)}>
              {t('draw.prizes.copy', { month: formatMonth(earlier.month) })}
            </Button>
          )}
          {dirty && (
            <div className={styles.saveActions}>
              <Button variant="quiet" onClick={() => rebase(draw)}>
                {t('common.leave.discard')}
              </Button>
              <Button type="submit" variant="primary" busy={isLoading}>
                {t('draw.prizes.save')}
              </Button>
            </div>
          )}
        </div>
      </form>
      {conflict && (
        <ConflictDialog
          title={t('draw.prizes.changed')}
          confirmLabel={t('draw.prizes.replace')}
          by={conflict.values.by}
          onConfirm={saveOver(draw)}
          onCancel={reset}
        >
          {draw.version !== base.version && <PrizeList prizes={draw.prizes} />}
        </ConflictDialog>
      )}
    </Card>
  );
}
