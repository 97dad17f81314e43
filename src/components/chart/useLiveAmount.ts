import { useState } from 'react';
import { stepOf } from '../../utils/chart/chart';

export interface AmountProps {
  amount: number;
  onCommit(amount: number): void;
  /** The amount that a drag has reached, each time that its word changes, and null when the drag is over. */
  onPreview?(amount: number | null): void;
}

export interface LiveAmount {
  value: number;
  isHeld: boolean;
  onChange(value: number): void;
  onSettle(value: number): void;
  onCancel(): void;
}

/** Keeps a drag inside its control until it ends, so that one that turns out to be a scroll has changed nothing. */
export function useLiveAmount({ amount, onCommit, onPreview }: AmountProps): LiveAmount {
  const [held, setHeld] = useState<number | null>(null);
  const letGo = (): void => {
    setHeld(null);
    onPreview?.(null);
  };
  return {
    value: held ?? amount,
    isHeld: held !== null,
    onChange(value) {
      setHeld(value);
      if (held === null || stepOf(value) !== stepOf(held)) onPreview?.(value);
    },
    onSettle(value) {
      letGo();
      onCommit(value);
    },
    onCancel: letGo,
  };
}
