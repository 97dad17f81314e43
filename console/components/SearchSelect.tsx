import { useCombobox } from 'downshift';
import { ChevronDown } from 'lucide-react';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { flushSync } from 'react-dom';
import { createSearch } from '#domain/search';
import { useWords } from '../utils/strings';
import { IconButton } from './Button';
import { Field, type Labelled, type Option } from './Field';
import styles from './Field.module.css';

const MOST_OPTIONS_SHOWN = 50;

export interface SearchOption extends Option {
  /** Shown beside the label, and searched with it. */
  detail?: string;
  /** Searched, and not shown. */
  keywords?: string;
  /** Typed whole, it puts this option first. Without one, the value does. */
  code?: string;
}

const codeOf = ({ code, value }: SearchOption): string => code ?? value;
const textOf = (option: SearchOption): string =>
  [option.label, option.detail, option.keywords, codeOf(option)].join(' ');

/** The option that a query leaves no doubt about. */
function namedBy(query: string, matches: SearchOption[]): SearchOption | undefined {
  const typed = query.normalize('NFKC').trim().toLowerCase();
  if (!typed) return undefined;
  const isTyped = (name: string): boolean => name.toLowerCase() === typed;
  const byLabel = matches.filter(({ label }) => isTyped(label));
  const sure = [matches.filter((option) => isTyped(codeOf(option))), byLabel, matches].find(
    ({ length }) => length === 1,
  );
  return sure?.[0];
}

/**
 * Downshift reports from an effect, whose updates React draws at leisure. The next tap or key could come first, and
 * would act on a form that lacks the choice. A microtask runs before any event, and outside the effect.
 */
const beforeNextEvent = (update: () => void): void => queueMicrotask(() => flushSync(update));

interface Props extends Labelled {
  options: readonly SearchOption[];
  value: string | null;
  onChange: (value: string) => void;
  placeholder?: string;
  ref?: Ref<HTMLInputElement>;
}

/** A select box for long lists, narrowed by typing. */
export function SearchSelect({ options, value, onChange, placeholder, ref, ...field }: Props): ReactElement {
  const { t } = useWords();
  const [query, setQuery] = useState<string | null>(null);
  const search = useMemo(() => createSearch(options, textOf, codeOf), [options]);
  const [named, matches, areNearest] = useMemo(() => {
    const { items, areNearest } = search(query ?? '');
    const sure = areNearest ? undefined : namedBy(query ?? '', items);
    return [sure, sure ? [sure, ...items.filter((option) => option !== sure)] : items, areNearest];
  }, [search, query]);
  const shown = matches.slice(0, MOST_OPTIONS_SHOWN);
  const chosen = options.find((option) => option.value === value) ?? null;

  const box = useCombobox({
    items: shown,
    selectedItem: chosen,
    inputValue: query ?? chosen?.label ?? '',
    itemToKey: (option) => option?.value,
    itemToString: (option) => option?.label ?? '',
    onSelectedItemChange: ({ selectedItem }) => selectedItem && beforeNextEvent(() => onChange(selectedItem.value)),
    onIsOpenChange: ({ isOpen }) => !isOpen && beforeNextEvent(() => setQuery(null)),
    stateReducer: (state, { type, changes }) => {
      // Enter takes the best whole match, and leaving the box takes only one that was typed beyond doubt.
      if (type === useCombobox.stateChangeTypes.InputChange)
        return { ...changes, highlightedIndex: search(changes.inputValue ?? '').areNearest ? -1 : 0 };
      if (type === useCombobox.stateChangeTypes.InputBlur)
        return { ...changes, selectedItem: named ?? state.selectedItem };
      return changes;
    },
  });

  return (
    <Field {...field}>
      {(control) => (
        <div className={styles.adorned}>
          <input
            {...box.getInputProps({
              ...control,
              ref,
              placeholder,
              'aria-labelledby': undefined,
              onChange: (event) => setQuery(event.currentTarget.value),
              onFocus: (event) => event.currentTarget.select(),
            })}
          />
          <IconButton {...box.getToggleButtonProps()} icon={ChevronDown} label={t('common.select.showOptions')} />
          <div className={styles.menu} hidden={!box.isOpen}>
            {areNearest && (
              <p className="caption" role="status">
                {t('common.select.nearest')}
              </p>
            )}
            <ul {...box.getMenuProps({ 'aria-label': t('common.select.options') })}>
              {box.isOpen &&
                shown.map((option, index) => (
                  <li
                    key={option.value}
                    data-highlighted={index === box.highlightedIndex}
                    {...box.getItemProps({ item: option, index, 'aria-selected': option === chosen })}
                  >
                    {option.label} <span className="caption">{option.detail}</span>
                  </li>
                ))}
            </ul>
            {matches.length === 0 && <p className="caption">{t('common.select.noMatch')}</p>}
            {matches.length > shown.length && (
              <p className="caption">{t('common.select.more', { hidden: matches.length - shown.length })}</p>
            )}
          </div>
        </div>
      )}
    </Field>
  );
}
