import { zodResolver } from '@hookform/resolvers/zod';
import { Copy, Plus, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod';
import { Prize, type OperatorDraw, type PrizesInput } from '#domain/api/draws';
import { LIMITS } from '#domain/limits';
import { Button, IconButton } from '../../components/Button';
import { TextField } from '../../components/Field';
import { FailureNotice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useSavePrizesMutation } from '../../store/draws';
import { useToast } from '../../store/hooks';
import { formatMonth, parseNumber } from '../../utils/format';
import { useEditor, type Editor } from '../../utils/hooks/useEditor';
import { strings } from '../../utils/strings';
import styles from './Draw.module.css';

const words = strings.draw.prizes;

const TypedPrizes = z.object({
  prizes: z.array(Prize.extend({ count: z.string().transform(parseNumber).pipe(Prize.shape.count) })),
});
type PrizeEditor = Editor<Prize[], z.input<typeof TypedPrizes>, PrizesInput>;

const toValues = (prizes: Prize[]): z.input<typeof TypedPrizes> => ({
  prizes: prizes.map(({ name, count }) => ({ name, count: String(count) })),
});

export function usePrizeEditor({ month, prizes }: OperatorDraw): PrizeEditor {
  return useEditor({ draftKey: `prizes.${month}`, saved: prizes, toValues, resolver: zodResolver(TypedPrizes) });
}

interface Props {
  month: string;
  editor: PrizeEditor;
  /** The nearest earlier month with prizes. */
  earlier?: OperatorDraw;
}

export function PrizeForm({ month, editor: { form, dirty, base, rebase }, earlier }: Props): ReactElement {
  const toast = useToast();
  const [save, { isLoading, error }] = useSavePrizesMutation();
  const { fields, append, remove, replace } = useFieldArray({ control: form.control, name: 'prizes' });
  const errors = form.formState.errors.prizes;

  const submit = form.handleSubmit(async ({ prizes }) => {
    const { data } = await save({ month, prizes });
    if (!data) return;
    rebase(data.prizes);
    toast(words.saved);
  });

  return (
    <Card title={words.title} description={words.hint}>
      <form className="stack" noValidate onSubmit={submit}>
        {fields.length === 0 ? (
          <p className="soft">{words.none}</p>
        ) : (
          <div className={styles.prizes}>
            <span aria-hidden>{words.name}</span>
            <span aria-hidden>{words.count}</span>
            <span />
            {fields.map(({ id }, index) => (
              <div key={id}>
                <TextField
                  label={words.nameOf(index + 1)}
                  hideLabel
                  readOnly={isLoading}
                  error={errors?.[index]?.name?.message}
                  {...form.register(`prizes.${index}.name`)}
                />
                <TextField
                  label={words.countOf(index + 1)}
                  hideLabel
                  readOnly={isLoading}
                  inputMode="numeric"
                  error={errors?.[index]?.count?.message}
                  {...form.register(`prizes.${index}.count`)}
                />
                <IconButton icon={X} label={words.remove(index + 1)} onClick={() => remove(index)} />
              </div>
            ))}
          </div>
        )}
        <FailureNotice title={strings.common.notSaved} error={dirty && error} />
        <div className="row">
          <Button
            icon={Plus}
            disabled={fields.length >= LIMITS.prizeKinds}
            onClick={() => append({ name: '', count: '1' })}
          >
            {words.add}
          </Button>
          {fields.length === 0 && earlier && (
            <Button icon={Copy} onClick={() => replace(toValues(earlier.prizes).prizes)}>
              {words.copy(formatMonth(earlier.month))}
            </Button>
          )}
          {dirty && (
            <div className={styles.saveActions}>
              <Button variant="quiet" onClick={() => rebase(base)}>
                {strings.common.leave.discard}
              </Button>
              <Button type="submit" variant="primary" busy={isLoading}>
                {words.save}
              </Button>
            </div>
          )}
        </div>
      </form>
    </Card>
  );
}
