import { Copy, Plus, X } from 'lucide-react';
import type { CSSProperties, ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import type { z } from 'zod';
import type { OperatorDraw } from '#domain/api/draws';
import { LANGUAGES } from '#domain/languages';
import { LIMITS } from '#domain/limits';
import { inEveryLanguage } from '#domain/localized';
import { Button, IconButton } from '../../components/Button';
import { ConflictDialog } from '../../components/ConflictDialog';
import { TextField } from '../../components/Field';
import { LocalizedFields, localizedLabel } from '../../components/LocalizedFields';
import { FailureNotice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useDrawsQuery, useSavePrizesMutation } from '../../store/draws';
import { useToast } from '../../store/hooks';
import { formatMonth } from '../../utils/format';
import { useSavedForm, type SavedForm } from '../../utils/hooks/useSavedForm';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';
import styles from './Draw.module.css';
import { describePrizes, draftKeyOf, toPrizeValues, TypedPrizes, type PrizeValues } from './prizeValues';

type PrizeEditor = SavedForm<OperatorDraw, PrizeValues, z.output<typeof TypedPrizes>>;

export function usePrizeEditor(draw: OperatorDraw): PrizeEditor {
  const { t } = useWords();
  const toast = useToast();
  const [save] = useSavePrizesMutation();
  const { refetch } = useDrawsQuery();
  const { month } = draw;
  return useSavedForm({
    draftKey: draftKeyOf(month),
    saved: draw,
    toValues: toPrizeValues,
    resolver: resolverOf(TypedPrizes),
    send: ({ whole, version }) => save({ month, ...whole, version }).unwrap(),
    loadLatest: async () => (await refetch().unwrap()).draws.find((latest) => latest.month === month),
    onSaved: () => toast(t('draw.prizes.saved')),
  });
}

interface Props {
  editor: PrizeEditor;
  /** The nearest earlier month with prizes. */
  earlier?: OperatorDraw;
}

export function PrizeForm({ editor, earlier }: Props): ReactElement {
  const { t } = useWords();
  const { form, dirty, busy, error, conflict } = editor;
  const { fields, append, remove, replace } = useFieldArray({ control: form.control, name: 'prizes' });
  const errors = form.formState.errors.prizes;

  return (
    <Card title={t('draw.prizes.title')} description={t('draw.prizes.hint')}>
      <form className="stack" noValidate onSubmit={editor.save}>
        {fields.length === 0 ? (
          <p className="soft">{t('draw.prizes.none')}</p>
        ) : (
          <div className={styles.prizes} style={{ '--languages': LANGUAGES.length } as CSSProperties}>
            {LANGUAGES.map((language) => (
              <span key={language} aria-hidden>
                {localizedLabel(t('draw.prizes.name'), language)}
              </span>
            ))}
            <span aria-hidden>{t('draw.prizes.count')}</span>
            <span />
            {fields.map(({ id }, index) => (
              <div key={id}>
                <LocalizedFields
                  form={form}
                  name={`prizes.${index}.names`}
                  label={t('draw.prizes.nameOf', { position: index + 1 })}
                  hideLabel
                />
                <TextField
                  label={t('draw.prizes.countOf', { position: index + 1 })}
                  hideLabel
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
        <FailureNotice title={t('common.notSaved')} error={error} />
        <div className="row">
          <Button
            icon={Plus}
            disabled={fields.length >= LIMITS.prizeKinds}
            onClick={() => append({ names: inEveryLanguage(), count: '1' })}
          >
            {t('draw.prizes.add')}
          </Button>
          {fields.length === 0 && earlier && (
            <Button icon={Copy} onClick={() => replace(toPrizeValues(earlier).prizes)}>
              {t('draw.prizes.copy', { month: formatMonth(earlier.month) })}
            </Button>
          )}
          {dirty && (
            <div className={styles.saveActions}>
              <Button variant="quiet" onClick={editor.discard}>
                {t('common.leave.discard')}
              </Button>
              <Button type="submit" variant="primary" busy={busy}>
                {t('draw.prizes.save')}
              </Button>
            </div>
          )}
        </div>
      </form>
      {conflict && (
        <ConflictDialog
          title={t('draw.prizes.changed')}
          conflict={conflict}
          labelOf={() => t('draw.prizes.title')}
          describe={describePrizes}
        />
      )}
    </Card>
  );
}
