import type { ReactElement } from 'react';
import { UndoInput, type Voucher } from '#domain/api/draws';
import { refusalOf } from '#domain/api/failure';
import { ConfirmDialog } from '../../components/Dialog';
import { TextField } from '../../components/Field';
import { useUndoRedemptionMutation } from '../../store/draws';
import { useToast } from '../../store/hooks';
import { isOutdated } from '../../utils/failure';
import { useCheckedForm } from '../../utils/hooks/useCheckedForm';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';

const resolver = resolverOf(UndoInput.pick({ reason: true }));

interface Props {
  voucher: Voucher;
  /** It is no longer as it was checked, or may not be. */
  onOutdated: () => void;
  onCancel: () => void;
}

export function UndoDialog({ voucher: { code, version }, onOutdated, onCancel }: Props): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [undo, { isLoading, error }] = useUndoRedemptionMutation();
  const form = useCheckedForm({ resolver, defaultValues: { reason: '' } });

  const confirm = form.handleSubmit(async ({ reason }) => {
    const { error: failure } = await undo({ code, reason, version });
    if (!failure) toast(t('vouchers.undo.done'));
    else if (isOutdated(failure) || refusalOf(failure, 'voucher_not_redeemed'))
      toast(t('vouchers.undo.overtaken'), 'bad');
    else return;
    onOutdated();
  });

  return (
    <ConfirmDialog
      title={t('vouchers.undo.title')}
      confirmLabel={t('vouchers.undo.action')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={error ? onOutdated : onCancel}
    >
      <p>{t('vouchers.undo.body')}</p>
      <TextField
        label={t('vouchers.undo.reason')}
        hint={t('vouchers.undo.reasonHint')}
        error={form.formState.errors.reason?.message}
        {...form.register('reason')}
      />
    </ConfirmDialog>
  );
}
