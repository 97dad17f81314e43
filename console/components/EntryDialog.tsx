import { useState, type ReactElement, type ReactNode } from 'react';
import type { EntryInput } from '#domain/api/entry';
import { STOP_REASONS, type EntryState, type StopReason } from '#domain/entry';
import { useWords } from '../utils/strings';
import { ConfirmDialog } from './Dialog';
import { SelectField } from './Field';

const PAUSES = [15, 30, 45, 60, 90, 120];

export type EntryChange = Omit<EntryInput, 'version'>;

interface Props {
  title: string;
  confirmLabel: string;
  state: EntryState;
  busy: boolean;
  error: unknown;
  /** Above the pause's length and the reason. */
  before?: ReactNode;
  children?: ReactNode;
  onConfirm: (change: EntryChange) => void;
  onCancel: () => void;
}

/** Asks what a change of entry needs: for how long, and why. */
export function EntryDialog({ state, before, children, onConfirm, ...dialog }: Props): ReactElement {
  const { t } = useWords();
  const [minutes, setMinutes] = useState(30);
  const [reason, setReason] = useState<StopReason | ''>('');
  const change = { state, ...(state === 'paused' && { minutes }), ...(state !== 'open' && reason && { reason }) };

  return (
    <ConfirmDialog {...dialog} onConfirm={() => onConfirm(change)}>
      {before}
      <p>{t(`entry.effects.${state}`)}</p>
      {state !== 'open' && (
        <div className="fields">
          {state === 'paused' && (
            <SelectField
              label={t('entry.length')}
              options={PAUSES.map((each) => ({ value: String(each), label: t('entry.minutes', { minutes: each }) }))}
              value={minutes}
              onChange={(event) => setMinutes(Number(event.target.value))}
            />
          )}
          <SelectField
            label={t('entry.reason')}
            options={[
              { value: '', label: t('entry.noReason') },
              ...STOP_REASONS.map((value) => ({ value, label: t(`entry.reasons.${value}`) })),
            ]}
            value={reason}
            onChange={(event) => setReason(event.target.value as StopReason | '')}
          />
        </div>
      )}
      {children}
    </ConfirmDialog>
  );
}
