import type { ReactElement } from 'react';
import { z } from 'zod';
import { LeastVersionInput, type AppStatus, type LeastVersion } from '#domain/api/appStatus';
import { isOlder, type Platform } from '#domain/appVersion';
import { version as ownVersion } from '../../../../package.json';
import { ConflictDialog } from '../../../components/ConflictDialog';
import { ConfirmDialog } from '../../../components/Dialog';
import { TextField } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { useAppStatusQuery, useSetLeastVersionMutation } from '../../../store/appStatus';
import { useToast } from '../../../store/hooks';
import { useSavedForm } from '../../../utils/hooks/useSavedForm';
import { useWords, type PlainKey } from '../../../utils/strings';
import { resolverOf, saying } from '../../../utils/validation';

/** A Japanese keyboard types full-width digits. */
const plain = (typed: string): string => typed.normalize('NFKC').trim();

const typedAs = (schema: z.ZodString, problem: PlainKey): z.ZodType<string, string> =>
  z
    .string()
    .overwrite(plain)
    .refine((value) => schema.safeParse(value).success, saying(problem));

const resolver = resolverOf(
  z.object({
    least: typedAs(LeastVersionInput.shape.least, 'appStatus.versions.badVersion'),
    storeUrl: typedAs(LeastVersionInput.shape.storeUrl, 'appStatus.versions.badUrl'),
  }),
);

interface Props {
  platform: Platform;
  saved: LeastVersion | null;
  onClose: () => void;
}

export function VersionDialog({ platform, saved, onClose }: Props): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [save] = useSetLeastVersionMutation();
  const { refetch } = useAppStatusQuery();
  const ownOf = ({ leastVersions }: AppStatus): LeastVersion | null =>
    leastVersions.find((each) => each.platform === platform) ?? null;
  const { form, conflict, ...editor } = useSavedForm({
    saved,
    toValues: (record) => ({
      least: record?.least ?? '',
      storeUrl: record?.storeUrl ?? (platform === 'web' ? `${location.origin}/app/` : ''),
    }),
    resolver,
    send: async ({ whole, version }) => ownOf(await save({ ...whole, platform, version }).unwrap()),
    loadLatest: async () => ownOf(await refetch().unwrap()),
    onSaved() {
      toast(t('appStatus.versions.saved'));
      onClose();
    },
  });
  const { errors } = form.formState;

  return (
    <>
      <ConfirmDialog
        title={t('appStatus.versions.setFor', { platform: t(`appStatus.platforms.${platform}`) })}
        confirmLabel={t('common.save')}
        busy={editor.busy}
        error={editor.error}
        onConfirm={editor.save}
        onCancel={onClose}
      >
        <TextField
          label={t('appStatus.versions.least')}
          hint={t('appStatus.versions.leastHint')}
          placeholder={ownVersion}
          error={errors.least?.message}
          {...form.register('least')}
        />
        <TextField
          type="url"
          label={t('appStatus.versions.storeUrl')}
          hint={t('appStatus.versions.storeHint')}
          error={errors.storeUrl?.message}
          {...form.register('storeUrl')}
        />
        {isOlder(ownVersion, plain(form.watch('least'))) && (
          <Notice tone="warn">{t('appStatus.versions.ahead', { version: ownVersion })}</Notice>
        )}
      </ConfirmDialog>
      {conflict && (
        <ConflictDialog
          title={t('appStatus.versions.changed')}
          conflict={conflict}
          labelOf={(field) => t(field === 'least' ? 'appStatus.versions.least' : 'appStatus.versions.storeUrl')}
        />
      )}
    </>
  );
}
