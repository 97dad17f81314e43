import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Email } from '#domain/api/common';
import { RoleInput, type RoleHolder } from '#domain/api/operators';
import type { Store } from '#domain/api/stores';
import { storeName } from '#domain/storeNames';
import { ROLES } from '#domain/vocabulary';
import { Chips } from '../../components/Chips';
import { ConfirmDialog } from '../../components/Dialog';
import { Choice, Choices, TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { StoreSelect } from '../../components/StoreSelect';
import { useToast } from '../../store/hooks';
import { useGrantRoleMutation, useRevokeRoleMutation } from '../../store/people';
import { isOutdated } from '../../utils/failure';
import { useCheckedForm } from '../../utils/hooks/useCheckedForm';
import { useOperator } from '../../utils/hooks/useOperator';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';

interface RoleDialogProps {
  /** Absent when adding someone. */
  operator?: RoleHolder;
  stores: Store[];
  onClose: () => void;
}

export function RoleDialog({ operator, stores, onClose }: RoleDialogProps): ReactElement {
  const { t, language } = useWords();
  const toast = useToast();
  const isOwn = useOperator().email === operator?.email;
  const [grant, { isLoading, error }] = useGrantRoleMutation();
  const form = useCheckedForm({
    resolver: resolverOf(RoleInput.safeExtend({ email: Email })),
    defaultValues: {
      email: operator?.email ?? '',
      role: operator?.role ?? 'staff',
      storeIds: operator?.storeIds ?? [],
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'storeIds' });
  const [chosen, unchosen] = useMemo(() => {
    const ids = new Set(field.value);
    return [stores.filter(({ id }) => ids.has(id)), stores.filter(({ id }) => !ids.has(id))];
  }, [stores, field.value]);
  const chosenIds = chosen.map(({ id }) => id);
  const isStaff = form.watch('role') === 'staff';

  const submit = form.handleSubmit(async (role) => {
    const { data, error: failure } = await grant({ ...role, version: operator?.version ?? 0 });
    if (!operator && isOutdated(failure))
      form.setError('email', { message: t('people.exists') }, { shouldFocus: true });
    if (!data) return;
    toast(t('people.saved', data));
    onClose();
  });

  return (
    <ConfirmDialog
      title={operator ? t('people.edit', operator) : t('people.add')}
      confirmLabel={t('common.save')}
      busy={isLoading}
      error={(operator || !isOutdated(error)) && error}
      onConfirm={submit}
      onCancel={onClose}
    >
      {!operator && (
        <TextField
          label={t('people.email')}
          type="email"
          hint={t('people.emailHint')}
          error={form.formState.errors.email?.message}
          {...form.register('email')}
        />
      )}
      <Choices legend={t('people.role')}>
        {ROLES.toReversed().map((role) => (
          <Choice
            key={role}
            type="radio"
            value={role}
            label={t(`common.roles.${role}`)}
            hint={t(`people.roleHints.${role}`)}
            {...form.register('role')}
          />
        ))}
      </Choices>
      {isStaff && (
        <>
          <StoreSelect
            ref={field.ref}
            label={t('people.addStore')}
            stores={unchosen}
            value={null}
            error={chosen.length === 0 && fieldState.error ? t('people.noStore') : fieldState.error?.message}
            onChange={(id) => field.onChange([...chosenIds, id])}
          />
          <Chips
            label={t('people.stores')}
            items={chosen.map((store) => ({ value: store.id, label: `${storeName(store, language)} · ${store.code}` }))}
            onRemove={(removed) => field.onChange(chosenIds.filter((id) => id !== removed))}
          />
          {isOwn && <Notice tone="warn">{t('people.ownRole')}</Notice>}
        </>
      )}
    </ConfirmDialog>
  );
}

export function RevokeDialog({ operator, onClose }: { operator: RoleHolder; onClose: () => void }): ReactElement {
  const { email, version } = operator;
  const { t } = useWords();
  const toast = useToast();
  const isOwn = useOperator().email === email;
  const [revoke, { isLoading, error }] = useRevokeRoleMutation();

  const confirm = async (): Promise<void> => {
    if ((await revoke({ email, version })).error) return;
    toast(t('people.revoked', { email }));
    onClose();
  };

  return (
    <ConfirmDialog
      title={t('people.revokeTitle')}
      confirmLabel={t('people.revokeConfirm')}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <p>{t('people.revokeBody', { email })}</p>
      {isOwn && <Notice tone="warn">{t('people.ownRole')}</Notice>}
    </ConfirmDialog>
  );
}
