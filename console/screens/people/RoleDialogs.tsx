import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Email } from '#domain/api/common';
import { RoleInput, type Operator } from '#domain/api/operators';
import type { Store } from '#domain/api/stores';
import { ROLES } from '#domain/vocabulary';
import { Chips } from '../../components/Chips';
import { ConfirmDialog } from '../../components/Dialog';
import { Choice, TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { StoreSelect } from '../../components/StoreSelect';
import { useMeQuery } from '../../store/account';
import { useToast } from '../../store/hooks';
import { useGrantRoleMutation, useRevokeRoleMutation } from '../../store/people';
import { strings } from '../../utils/strings';
import styles from './People.module.css';

const words = strings.people;

interface RoleDialogProps {
  /** Absent when adding someone. */
  operator?: Operator;
  operators: Operator[];
  stores: Store[];
  onClose: () => void;
}

export function RoleDialog({ operator, operators, stores, onClose }: RoleDialogProps): ReactElement {
  const toast = useToast();
  const isOwn = useMeQuery().data?.email === operator?.email;
  const [grant, { isLoading, error }] = useGrantRoleMutation();
  // Adding someone a second time would replace their stores unseen.
  const isFree = (email: string): boolean => Boolean(operator) || operators.every((other) => other.email !== email);
  const form = useForm({
    resolver: zodResolver(RoleInput.safeExtend({ email: Email.refine(isFree, words.exists) })),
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
    const { data } = await grant(role);
    if (!data) return;
    toast(words.saved(data.email));
    onClose();
  });

  return (
    <ConfirmDialog
      title={operator ? words.edit(operator.email) : words.add}
      confirmLabel={strings.common.save}
      busy={isLoading}
      error={error}
      onConfirm={submit}
      onCancel={onClose}
    >
      {!operator && (
        <TextField
          label={words.email}
          type="email"
          hint={words.emailHint}
          error={form.formState.errors.email?.message}
          {...form.register('email')}
        />
      )}
      <fieldset className={styles.roles}>
        <legend>{words.role}</legend>
        {ROLES.toReversed().map((role) => (
          <Choice
            key={role}
            type="radio"
            value={role}
            label={strings.common.roles[role]}
            hint={words.roleHints[role]}
            {...form.register('role')}
          />
        ))}
      </fieldset>
      {isStaff && (
        <>
          <StoreSelect
            ref={field.ref}
            label={words.addStore}
            stores={unchosen}
            value={null}
            error={fieldState.error?.message}
            onChange={(id) => field.onChange([...chosenIds, id])}
          />
          <Chips
            label={words.stores}
            items={chosen.map(({ id, name }) => ({ value: id, label: name }))}
            onRemove={(removed) => field.onChange(chosenIds.filter((id) => id !== removed))}
          />
          {isOwn && <Notice tone="warn">{words.ownRole}</Notice>}
        </>
      )}
    </ConfirmDialog>
  );
}

export function RevokeDialog({ email, onClose }: { email: string; onClose: () => void }): ReactElement {
  const toast = useToast();
  const isOwn = useMeQuery().data?.email === email;
  const [revoke, { isLoading, error }] = useRevokeRoleMutation();

  const confirm = async (): Promise<void> => {
    if ((await revoke(email)).error) return;
    toast(words.revoked(email));
    onClose();
  };

  return (
    <ConfirmDialog
      title={words.revokeTitle}
      confirmLabel={words.revokeConfirm}
      busy={isLoading}
      error={error}
      onConfirm={confirm}
      onCancel={onClose}
    >
      <p>{words.revokeBody(email)}</p>
      {isOwn && <Notice tone="warn">{words.ownRole}</Notice>}
    </ConfirmDialog>
  );
}
