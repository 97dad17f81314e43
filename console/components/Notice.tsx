import { CircleAlert, CircleCheck, Info, TriangleAlert, X } from 'lucide-react';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { SECOND_MS } from '#domain/time';
import { failureMessage, isUnconfirmed } from '../utils/failure';
import { useWords } from '../utils/strings';
import { IconButton } from './Button';
import styles from './Notice.module.css';

const TOAST_MS = 5 * SECOND_MS;
const ICONS = { plain: Info, good: CircleCheck, warn: TriangleAlert, bad: CircleAlert };

export type Tone = keyof typeof ICONS;

interface NoticeProps {
  tone?: Tone;
  title?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice({ tone = 'plain', title, action, children }: NoticeProps): ReactElement {
  const Icon = ICONS[tone];
  return (
    <div className={styles.notice} data-tone={tone} role={tone === 'bad' ? 'alert' : 'status'}>
      <div className={styles.message}>
        <Icon />
        <div>
          {title && <strong>{title}</strong>} {children}
        </div>
      </div>
      {action}
    </div>
  );
}

/** Says why a request failed, and draws nothing when none did. */
export function FailureNotice({ error, title }: { error: unknown; title?: string }): ReactElement | null {
  if (!error) return null;
  if (isUnconfirmed(error)) return <Notice tone="warn">{failureMessage(error)}</Notice>;
  return (
    <Notice tone="bad" title={title}>
      {failureMessage(error)}
    </Notice>
  );
}

export function Badge({ tone = 'plain', children }: { tone?: Tone; children: ReactNode }): ReactElement {
  return (
    <span className={styles.badge} data-tone={tone}>
      {children}
    </span>
  );
}

interface ToastsProps {
  toasts: { id: string; message: string; tone: Tone }[];
  onDismiss: (id: string) => void;
}

export function Toasts({ toasts, onDismiss }: ToastsProps): ReactElement {
  const { t, language } = useWords();
  const fading = toasts.find(({ tone }) => tone !== 'bad')?.id;
  useEffect(() => {
    if (!fading) return undefined;
    const timer = setTimeout(() => onDismiss(fading), TOAST_MS);
    return () => clearTimeout(timer);
  }, [fading, onDismiss]);
  // A toast is worded once. Bad news is worth keeping even in the other language.
  const dropFading = useEffectEvent(() => fading && onDismiss(fading));
  useEffect(() => void dropFading(), [language]);

  return (
    <div className={styles.toasts} aria-live="polite">
      {toasts.map(({ id, message, tone }) => (
        <Notice
          key={id}
          tone={tone}
          action={<IconButton icon={X} label={t('common.close')} onClick={() => onDismiss(id)} />}
        >
          {message}
        </Notice>
      ))}
    </div>
  );
}
