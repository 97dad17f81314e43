import type { ReactElement } from 'react';
import { z } from 'zod';
import type { OperatorHoliday } from '#domain/api/chain';
import { LikelyDate, localized } from '#domain/api/common';
import { LIMITS } from '#domain/limits';
import { inEveryLanguage, namesOf } from '#domain/localized';
import { Button } from '../../components/Button';
import { ConflictDialog } from '../../components/ConflictDialog';
import { ConfirmDialog } from '../../components/Dialog';
import { TextField } from '../../components/Field';
import { LocalizedFields, localizedLabel } from '../../components/LocalizedFields';
import { FailureNotice, Notice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useHolidaysQuery, useRemoveHolidayMutation, useSaveHolidayMutation } from '../../store/chain';
import { useToast } from '../../store/hooks';
import { isOutdated } from '../../utils/failure';
import { formatDate } from '../../utils/format';
import { useCheckedForm } from '../../utils/hooks/useCheckedForm';
import { useSavedForm } from '../../utils/hooks/useSavedForm';
import { mergeEdits } from '../../utils/mergeEdits';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';

const Naming = z.object({ names: localized(LIMITS.holidayNameLength) });
const namingResolver = resolverOf(Naming);
const NO_HOLIDAY = { date: '', names: inEveryLanguage() };

export function AddHoliday(): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [save, { isLoading, error }] = useSaveHolidayMutation();
  const form = useCheckedForm({
    defaultValues: NO_HOLIDAY,
    resolver: resolverOf(Naming.extend({ date: LikelyDate })),
  });

  const submit = form.handleSubmit(async (holiday) => {
    const sent = structuredClone(form.getValues());
    const { error: failure } = await save({ ...holiday, version: 0 });
    if (isOutdated(failure)) form.setError('date', { message: t('holidays.exists') }, { shouldFocus: true });
    if (failure) return;
    // On a slow line, the next holiday may have been begun.
    form.reset(mergeEdits(sent, form.getValues(), NO_HOLIDAY).values);
    toast(t('holidays.added', { date: formatDate(holiday.date) }));
  });

  return (
    <Card title={t('holidays.addTitle')}>
      <form className="stack" noValidate onSubmit={submit}>
        <div className="fields">
          <TextField
            type="date"
            max="9999-12-31"
            label={t('holidays.date')}
            error={form.formState.errors.date?.message}
            {...form.register('date')}
          />
          <LocalizedFields form={form} name="names" label={t('holidays.name')} hint={t('holidays.nameHint')} />
        </div>
        <FailureNotice title={t('common.notSaved')} error={!isOutdated(error) && error} />
        <div>
          <Button type="submit" variant="primary" busy={isLoading}>
            {t('holidays.add')}
          </Button>
        </div>
      </form>
    </Card>
  );
}

interface DialogProps {
  holiday: OperatorHoliday;
  onClose: () => void;
}

export function RenameHoliday({ holiday, onClose }: DialogProps): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [save] = useSaveHolidayMutation();
  const { refetch } = useHolidaysQuery();
  const date = formatDate(holiday.date);
  const { form, conflict, ...editor } = useSavedForm({
    saved: holiday,
    toValues: (saved): z.input<typeof Naming> => ({ names: inEveryLanguage(namesOf(saved)) }),
    resolver: namingResolver,
    send: ({ changes, version }) => save({ date: holiday.date, ...changes, version }).unwrap(),
    loadLatest: async () => (await refetch().unwrap()).find((latest) => latest.date === holiday.date),
    onSaved() {
      toast(t('holidays.renamed', { date }));
      onClose();
    },
  });

  return (
    <>
      <ConfirmDialog
        title={t('holidays.rename', { date })}
        confirmLabel={t('common.save')}
        busy={editor.busy}
        error={editor.error}
        onConfirm={editor.save}
        onCancel={onClose}
      >
        <LocalizedFields form={form} name="names" label={t('holidays.name')} />
        {editor.isGone && (
          <Notice tone="bad" title={t('common.notSaved')}>
            {t('holidays.gone')}
          </Notice>
        )}
      </ConfirmDialog>
      {conflict && (
        <ConflictDialog
          title={t('holidays.changed')}
          conflict={conflict}
          labelOf={(field) => localizedLabel(t('holidays.name'), field)}
        />
      )}
    </>
  );
}

export function RemoveHoliday({ holiday, onClose }: DialogProps): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [remove, { isLoading, error }] = useRemoveHolidayMutation();
  const date = formatDate(holiday.date);
  const confirm = async (): Promise<void> => {
    if ((await remove({ date: holiday.date, version: holiday.version })).error) return;
    toast(t('holidays.removed', { date }));
    onClose();
  };
  return (
    <ConfirmDialog
      title={t('holidays.removeTitle', { date })}
      confirmLabel={t('holidays.remove')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <p>{t('holidays.removeBody')}</p>
    </ConfirmDialog>
  );
}
