import { useState } from 'react';
import { stepOf } from '#domain/chart';

export interface AmountProps {
  amount: number;
  onCommit(amount: number): void;
}

interface LiveAmount {
  value: number;
  isHeld: boolean;
  onChange(value: number): void;
  onSettle(value: number): void;
}

/** Keeps a drag inside its control. The owner hears of it when its word changes, and when it ends. */
export function useLiveAmount({ amount, onCommit }: AmountProps): LiveAmount {
  const [held, setHeld] = useState<number | null>(null);
  return {
    value: held ?? amount,
    isHeld: held !== null,
    onChange(value) {
      setHeld(value);
      if (stepOf(value) !== stepOf(amount)) onCommit(value);
    },
    onSettle(value) {
      setHeld(null);
      onCommit(value);
    },
  };
}
