import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { NoticeInput, type ChainNotice } from '#domain/api/appStatus';
import { inEveryLanguage } from '#domain/localized';
import { MINUTE_MS } from '#domain/time';
import { ConflictDialog } from '../../../components/ConflictDialog';
import { ConfirmDialog } from '../../../components/Dialog';
import { TextField } from '../../../components/Field';
import { LocalizedFields } from '../../../components/LocalizedFields';
import { useAppStatusQuery, useSetNoticeMutation } from '../../../store/appStatus';
import { useServerNow, useToast } from '../../../store/hooks';
import { formatLanguage, formatMoment } from '../../../utils/format';
import { useSavedForm } from '../../../utils/hooks/useSavedForm';
import { useWords } from '../../../utils/strings';
import { resolverOf, saying } from '../../../utils/validation';

type Values = Omit<NoticeInput, 'version'>;

const ENDS = ['startsAt', 'endsAt'] as const;

/** What a `datetime-local` field holds, which is in the device's time zone. */
const DeviceTime = z
  .string()
  .refine((typed) => /^2\d{3}-/.test(typed), saying('appStatus.notice.needsTime'))
  .transform((typed) => new Date(typed).toISOString());

function deviceTimeOf(at: string | number): string {
  const time = new Date(at);
  return new Date(time.getTime() - time.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 16);
}

const formAt = (nowMs: number): z.ZodType<Values, Values> =>
  z
    .object({ text: NoticeInput.shape.text, startsAt: DeviceTime, endsAt: DeviceTime })
    .refine(({ startsAt, endsAt }) => Date.parse(endsAt) > Math.max(nowMs, Date.parse(startsAt)), {
      ...saying('appStatus.notice.tooEarly'),
      path: ['endsAt'],
    });

export function NoticeDialog({ notice, onClose }: { notice: ChainNotice | null; onClose: () => void }): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [save] = useSetNoticeMutation();
  const { refetch } = useAppStatusQuery();
  const now = useServerNow();
  const [openedAt] = useState(now);
  const resolver = resolverOf(formAt(now));
  const { form, conflict, ...editor } = useSavedForm({
    saved: notice,
    toValues: (saved): Values => ({
      text: inEveryLanguage(saved?.text),
      startsAt: deviceTimeOf(saved?.startsAt ?? openedAt),
      endsAt: saved ? deviceTimeOf(saved.endsAt) : '',
    }),
    resolver,
    send: async ({ whole, version }) => (await save({ ...whole, version }).unwrap()).notice,
    loadLatest: async () => (await refetch().unwrap()).notice,
    onSaved() {
      toast(t('appStatus.notice.saved'));
      onClose();
    },
  });
  const endAt = (field: string): (typeof ENDS)[number] | undefined => ENDS.find((end) => end === field);

  return (
    <>
      <ConfirmDialog
        title={t('appStatus.notice.title')}
        confirmLabel={t('common.save')}
        busy={editor.busy}
        error={editor.error}
        onConfirm={editor.save}
        onCancel={onClose}
      >
        <LocalizedFields
          form={form}
          name="text"
          rows={2}
          label={t('appStatus.notice.text')}
          hint={t('appStatus.notice.textHint')}
        />
        {ENDS.map((end) => (
          <TextField
            key={end}
            type="datetime-local"
            label={t(`appStatus.notice.${end}`)}
            hint={end === 'startsAt' ? t('appStatus.notice.timeHint') : undefined}
            error={form.formState.errors[end]?.message}
            {...form.register(end)}
          />
        ))}
        {notice && <p className="caption">{t('appStatus.notice.again')}</p>}
      </ConfirmDialog>
      {conflict && (
        <ConflictDialog
          title={t('appStatus.notice.changed')}
          conflict={conflict}
          labelOf={(field) => {
            const end = endAt(field);
            const language = end ? '' : formatLanguage(field.replace('text.', ''));
            return end
              ? t(`appStatus.notice.${end}`)
              : t('common.inLanguage', { label: t('appStatus.notice.text'), language });
          }}
          describe={(values, field) => {
            const end = endAt(field);
            return end && values[end] && formatMoment(values[end]);
          }}
        />
      )}
    </>
  );
}
