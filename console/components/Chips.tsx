import { X } from 'lucide-react';
import type { ReactElement } from 'react';
import { useWords } from '../utils/strings';
import { IconButton } from './Button';
import type { Option } from './Field';
import styles from './Field.module.css';

interface Props {
  label: string;
  items: readonly Option[];
  onRemove: (value: string) => void;
}

/** The things chosen so far, each with a button that takes it out. */
export function Chips({ label, items, onRemove }: Props): ReactElement | null {
  const { t } = useWords();
  if (items.length === 0) return null;
  return (
    <ul className={styles.chips} aria-label={label}>
      {items.map((item) => (
        <li key={item.value}>
          {item.label}
          <IconButton icon={X} label={t('common.remove', { item: item.label })} onClick={() => onRemove(item.value)} />
        </li>
      ))}
    </ul>
  );
}
