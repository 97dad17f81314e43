import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, MouseEvent, ReactElement } from 'react';
import { Link, type LinkProps } from 'react-router';
import { classes } from '../utils/classes';
import styles from './Button.module.css';

const DOUBLE_TAP = { ms: 350, px: 32 };

/** Shared, since the first tap may put another button under the finger: a dialog's, or the next row's. */
let lastTap: PointerEvent | undefined;

function isSecondPress({ nativeEvent }: MouseEvent): boolean {
  const press = nativeEvent as PointerEvent;
  const before = lastTap;
  lastTap = press.pointerType === 'touch' ? press : undefined;
  if (press.detail > 1) return true;
  // Not every browser counts taps in `detail`, as it does clicks.
  if (!before || !lastTap || press.timeStamp - before.timeStamp >= DOUBLE_TAP.ms) return false;
  const distance = Math.hypot(press.clientX - before.clientX, press.clientY - before.clientY);
  return distance < DOUBLE_TAP.px || press.target === before.target;
}

interface Look {
  variant?: 'primary' | 'secondary' | 'danger' | 'quiet';
  icon?: LucideIcon;
}

interface ButtonProps extends Look, ComponentProps<'button'> {
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  /** Counts every click of a quick run. Other buttons take a double click as one. */
  repeats?: boolean;
}

export function Spinner(): ReactElement {
  return <LoaderCircle className={styles.spinner} />;
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  busy,
  repeats,
  className,
  children,
  onClick,
  ...rest
}: ButtonProps): ReactElement {
  const press = (event: MouseEvent<HTMLButtonElement>): void => {
    const isSecond = isSecondPress(event);
    if (busy || (isSecond && !repeats)) event.preventDefault();
    else onClick?.(event);
  };
  return (
    <button
      type="button"
      className={classes(styles.button, styles[variant], className)}
      aria-disabled={busy || undefined}
      onClick={press}
      {...rest}
    >
      {busy ? <Spinner /> : Icon && <Icon />}
      {children}
    </button>
  );
}

export function IconButton({ label, ...rest }: ButtonProps & { label: string; icon: LucideIcon }): ReactElement {
  return <Button variant="quiet" className={styles.iconOnly} aria-label={label} title={label} {...rest} />;
}

export function LinkButton({ variant = 'secondary', icon: Icon, children, ...rest }: Look & LinkProps): ReactElement {
  return (
    <Link className={classes(styles.button, styles[variant])} {...rest}>
      {Icon && <Icon />}
      {children}
    </Link>
  );
}
