import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { Link, type LinkProps } from 'react-router';
import { classes } from '../utils/classes';
import styles from './Button.module.css';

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
  return (
    <button
      type="button"
      className={classes(styles.button, styles[variant], className)}
      aria-disabled={busy || undefined}
      onClick={(event) => (busy || (event.detail > 1 && !repeats) ? event.preventDefault() : onClick?.(event))}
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
