import { ChevronDown, CircleAlert, Search } from 'lucide-react';
import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { classes } from '../utils/classes';
import styles from './Field.module.css';

export interface Labelled {
  label: string;
  /** Keeps the label for screen readers only, where a heading or column already says it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

interface ControlProps {
  id: string;
  className: string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

export function FieldError({ id, children }: { id?: string; children: ReactNode }): ReactElement | null {
  if (!children) return null;
  return (
    <p id={id} className={styles.error} role="alert">
      <CircleAlert />
      {children}
    </p>
  );
}

/** A label, a hint or an error, and the attributes that tie a control to them. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: Labelled & { children: (control: ControlProps) => ReactNode }): ReactElement {
  const id = useId();
  const noteId = `${id}-note`;
  return (
    <div className={classes(styles.field, className)}>
      <label htmlFor={id} className={hideLabel ? 'visuallyHidden' : styles.label}>
        {label}
      </label>
      {children({
        id,
        className: styles.control,
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? noteId : undefined,
      })}
      <FieldError id={noteId}>{error}</FieldError>
      {hint && !error && (
        <p id={noteId} className="caption">
          {hint}
        </p>
      )}
    </div>
  );
}

function labelled<Native>(
  render: (props: Omit<Labelled & Native, keyof Labelled> & ControlProps) => ReactNode,
): (props: Labelled & Native) => ReactElement {
  return ({ label, hideLabel, hint, error, className, ...native }) => (
    <Field {...{ label, hideLabel, hint, error, className }}>{(control) => render({ ...native, ...control })}</Field>
  );
}

export const TextField = labelled<ComponentProps<'input'>>((props) => <input autoComplete="off" {...props} />);

export const TextArea = labelled<ComponentProps<'textarea'>>((props) => <textarea rows={3} {...props} />);

export const SearchField = labelled<ComponentProps<'input'>>((props) => (
  <div className={styles.adorned}>
    <input type="search" autoComplete="off" {...props} />
    <Search />
  </div>
));

export interface Option {
  value: string;
  label: string;
}

export const SelectField = labelled<ComponentProps<'select'> & { options: readonly Option[] }>(
  ({ options, ...props }) => (
    <div className={styles.adorned}>
      <select {...props}>
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown />
    </div>
  ),
);

export function Choices({ legend, children }: { legend: string; children: ReactNode }): ReactElement {
  return (
    <fieldset className={styles.choices}>
      <legend>{legend}</legend>
      {children}
    </fieldset>
  );
}

/** A checkbox, or a radio button with `type="radio"`. */
export function Choice({
  label,
  hint,
  ...native
}: { label: string; hint?: string } & ComponentProps<'input'>): ReactElement {
  return (
    <label className={styles.choice}>
      <input type="checkbox" {...native} />
      <span>
        {label} {hint && <span className="caption">{hint}</span>}
      </span>
    </label>
  );
}
