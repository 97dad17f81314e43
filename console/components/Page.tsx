import { ChevronLeft, type LucideIcon } from 'lucide-react';
import { useId, type ReactElement, type ReactNode } from 'react';
import { Link, type To } from 'react-router';
import { classes } from '../utils/classes';
import { formatNumber } from '../utils/format';
import { useWords } from '../utils/strings';
import styles from './Page.module.css';

interface Titled {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({
  title,
  description,
  actions,
  back,
  children,
}: Titled & { back?: { to: To; label: string } }): ReactElement {
  const { t } = useWords();
  return (
    <div className={styles.page}>
      <title>{`${title} · ${t('common.product')}`}</title>
      <header className={styles.header}>
        <div>
          {back && (
            <Link to={back.to} className={styles.back}>
              <ChevronLeft />
              {back.label}
            </Link>
          )}
          <h1>{title}</h1>
          {description && <p className="soft">{description}</p>}
        </div>
        {actions && <div className="row">{actions}</div>}
      </header>
      {children}
    </div>
  );
}

export function Card({
  title,
  description,
  actions,
  className,
  children,
}: Titled & { className?: string }): ReactElement {
  const titleId = useId();
  return (
    <section className={classes('stack', styles.card, className)} aria-labelledby={titleId}>
      <div className={styles.header}>
        <div>
          <h2 id={titleId}>{title}</h2>
          {description && <p className="caption">{description}</p>}
        </div>
        {actions && <div className="row">{actions}</div>}
      </div>
      {children}
    </section>
  );
}

export function EmptyState({ icon: Icon, title, description, actions }: Titled & { icon: LucideIcon }): ReactElement {
  return (
    <div className={styles.empty}>
      <Icon />
      <h2>{title}</h2>
      {description && <p className="soft">{description}</p>}
      {actions && <div className="row">{actions}</div>}
    </div>
  );
}

/** A row of counts in signboard numerals. */
export function Figures({ figures }: { figures: [label: string, value: number][] }): ReactElement {
  return (
    <dl className={styles.facts}>
      {figures.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{formatNumber(value)}</dd>
        </div>
      ))}
    </dl>
  );
}
