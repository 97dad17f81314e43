import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { FeedKeyInput, type FeedKey } from '#domain/api/feed';
import type { Store } from '#domain/api/stores';
import { ConfirmDialog } from '../../components/Dialog';
import { Choice, Choices, TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { StoreSelect } from '../../components/StoreSelect';
import { useCreateFeedKeyMutation, useRevokeFeedKeyMutation } from '../../store/feedKeys';
import { useToast } from '../../store/hooks';
import { useCheckedForm } from '../../utils/hooks/useCheckedForm';
import { useWords } from '../../utils/strings';
import { resolverOf, saying } from '../../utils/validation';
import type { MadeKey } from './KeyShownOnce';

const SCOPES = ['oneStore', 'wholeChain'] as const;

/** A key for the whole chain is asked for by name, so that forgetting the store does not make one. */
const NewKey = FeedKeyInput.extend({ scope: z.enum(SCOPES) }).refine(
  ({ scope, storeId }) => scope === 'wholeChain' || storeId,
  { path: ['storeId'], ...saying('feedKeys.noStore') },
);

interface NewKeyProps {
  stores: Store[];
  onMade: (made: MadeKey) => void;
  onClose: () => void;
}

export function NewKeyDialog({ stores, onMade, onClose }: NewKeyProps): ReactElement {
  const { t } = useWords();
  const [create, { isLoading, error }] = useCreateFeedKeyMutation();
  const form = useCheckedForm({
    resolver: resolverOf(NewKey),
    defaultValues: { name: '', scope: 'oneStore', storeId: null },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'storeId' });

  const submit = form.handleSubmit(async ({ name, scope, storeId }) => {
    const { data } = await create({ name, storeId: scope === 'oneStore' ? storeId : null });
    if (!data) return;
    onMade({ name, key: data.key });
    onClose();
  });

  return (
    <ConfirmDialog
      title={t('feedKeys.add')}
      confirmLabel={t('feedKeys.create')}
      busy={isLoading}
      error={error}
      onConfirm={submit}
      onCancel={onClose}
    >
      <TextField
        label={t('feedKeys.name')}
        hint={t('feedKeys.nameHint')}
        error={form.formState.errors.name?.message}
        {...form.register('name')}
      />
      <Choices legend={t('feedKeys.scope')}>
        {SCOPES.map((scope) => (
          <Choice
            key={scope}
            type="radio"
            value={scope}
            label={t(`feedKeys.${scope}`)}
            hint={t(`feedKeys.${scope}Hint`)}
            {...form.register('scope')}
          />
        ))}
      </Choices>
      {form.watch('scope') === 'oneStore' && (
        <StoreSelect
          ref={field.ref}
          label={t('common.store.label')}
          stores={stores}
          value={field.value ?? null}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    </ConfirmDialog>
  );
}

export function RevokeKeyDialog({ feedKey, onClose }: { feedKey: FeedKey; onClose: () => void }): ReactElement {
  const { t } = useWords();
  const toast = useToast();
  const [revoke, { isLoading, error }] = useRevokeFeedKeyMutation();

  const confirm = async (): Promise<void> => {
    if ((await revoke(feedKey.id)).error) return;
    toast(t('feedKeys.revoke.done', feedKey));
    onClose();
  };

  return (
    <ConfirmDialog
      title={t('feedKeys.revoke.title')}
      confirmLabel={t('feedKeys.revoke.confirm')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <p>{t('feedKeys.revoke.body', feedKey)}</p>
      {feedKey.lastUsedAt && <Notice tone="warn">{t('feedKeys.revoke.stayConnected')}</Notice>}
    </ConfirmDialog>
  );
}
