import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { z } from 'zod';
import { Email } from '#domain/api/common';
import { RoleInput, type RoleHolder } from '#domain/api/operators';
import type { Store } from '#domain/api/stores';
import { storeName } from '#domain/storeNames';
import { ROLES } from '#domain/vocabulary';
import { Chips } from '../../components/Chips';
import { ConflictDialog } from '../../components/ConflictDialog';
import { ConfirmDialog } from '../../components/Dialog';
import { Choice, Choices, TextField } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { StoreSelect } from '../../components/StoreSelect';
import { useToast } from '../../store/hooks';
import { useGrantRoleMutation, useOperatorsQuery, useRevokeRoleMutation } from '../../store/people';
import { isOutdated } from '../../utils/failure';
import { formatList } from '../../utils/format';
import { useOperator } from '../../utils/hooks/useOperator';
import { useSavedForm } from '../../utils/hooks/useSavedForm';
import { joinSets } from '../../utils/mergeEdits';
import { useWords } from '../../utils/strings';
import { resolverOf } from '../../utils/validation';

const RoleForm = RoleInput.safeExtend({ email: Email });
type RoleValues = z.input<typeof RoleForm>;

const resolver = resolverOf(RoleForm);

const toValues = (operator: RoleHolder | null): RoleValues => ({
  email: operator?.email ?? '',
  role: operator?.role ?? 'staff',
  storeIds: operator?.storeIds.toSorted() ?? [],
});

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
  const [grant, { originalArgs }] = useGrantRoleMutation();
  const { refetch } = useOperatorsQuery();
  const editor = useSavedForm({
    saved: operator ?? null,
    toValues,
    resolver,
    joins: { storeIds: (was = [], mine = [], theirs = []) => joinSets(was, mine, theirs) },
    send: ({ whole, version }) => grant({ ...whole, version }).unwrap(),
    loadLatest: async () =>
      operator ? (await refetch().unwrap()).find(({ email }) => email === operator.email) : null,
    onSaved(saved) {
      if (saved) toast(t('people.saved', saved));
      onClose();
    },
  });
  const { form, conflict } = editor;
  // Adding someone a second time would replace their role unseen.
  const isTaken = !operator && isOutdated(editor.error);
  const isStillTaken = isTaken && form.watch('email').trim().toLowerCase() === originalArgs?.email;
  const { field, fieldState } = useController({ control: form.control, name: 'storeIds' });
  const [chosen, unchosen] = useMemo(() => {
    const ids = new Set(field.value);
    return [stores.filter(({ id }) => ids.has(id)), stores.filter(({ id }) => !ids.has(id))];
  }, [stores, field.value]);
  const chosenIds = chosen.map(({ id }) => id);
  const isStaff = form.watch('role') === 'staff';

  const describe = ({ role, storeIds = [] }: RoleValues, changed: string): string =>
    changed === 'role'
      ? t(`common.roles.${role}`)
      : formatList(stores.filter(({ id }) => storeIds.includes(id)).map((store) => storeName(store, language)));

  return (
    <>
      <ConfirmDialog
        title={operator ? t('people.edit', operator) : t('people.add')}
        confirmLabel={t('common.save')}
        busy={editor.busy}
        error={!isTaken && editor.error}
        onConfirm={editor.save}
        onCancel={onClose}
      >
        {!operator && (
          <TextField
            label={t('people.email')}
            type="email"
            hint={t('people.emailHint')}
            error={form.formState.errors.email?.message ?? (isStillTaken ? t('people.exists') : undefined)}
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
              items={chosen.map((store) => ({
                value: store.id,
                label: `${storeName(store, language)} · ${store.code}`,
              }))}
              onRemove={(removed) => field.onChange(chosenIds.filter((id) => id !== removed))}
            />
            {isOwn && <Notice tone="warn">{t('people.ownRole')}</Notice>}
          </>
        )}
        {editor.isGone && (
          <Notice tone="bad" title={t('common.notSaved')}>
            {t('people.gone')}
          </Notice>
        )}
      </ConfirmDialog>
      {conflict && (
        <ConflictDialog
          title={t('people.changed')}
          conflict={conflict}
          labelOf={(changed) => t(changed === 'role' ? 'people.role' : 'people.stores')}
          describe={describe}
        />
      )}
    </>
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
