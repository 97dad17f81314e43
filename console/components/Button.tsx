import { LoaderCircle, type LucideIcon } from 'lucide-react';
import { useRef, type ComponentProps, type MouseEvent, type ReactElement } from 'react';
import { Link, type LinkProps } from 'react-router';
import { classes } from '../utils/classes';
import styles from './Button.module.css';

const DOUBLE_TAP_MS = 350;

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
  const lastTapAt = useRef(-Infinity);
  const press = (event: MouseEvent<HTMLButtonElement>): void => {
    // Not every browser counts taps in `detail`, as it does clicks.
    const isTap = (event.nativeEvent as PointerEvent).pointerType === 'touch';
    const isSecond = event.detail > 1 || (isTap && event.timeStamp - lastTapAt.current < DOUBLE_TAP_MS);
    if (isTap) lastTapAt.current = event.timeStamp;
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
