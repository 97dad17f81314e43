import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { createSearch } from '#domain/search';
import { useWords } from '../../utils/strings';
import { makeStyles, size, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

const SEARCHABLE_ABOVE = 16;
const DRAWN_AT_FIRST = 50;

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, which is searched too. */
  detail?: string;
  icon?: IconName;
  /** Searched and not shown, such as a store's name in the other language. */
  keywords?: string;
  /** Searched too. Typed whole, it puts its option first. */
  code?: string;
}

const searchTextOf = ({ label, detail, keywords, code }: Option<unknown>): string =>
  [label, detail, keywords, code].join(' ');

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  searchable?: boolean;
  onChoose(value: Value): void;
  onClose(): void;
}

export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactElement {
  const { title, options, value, searchable = options.length > SEARCHABLE_ABOVE, onChoose, onClose } = props;
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const { t } = useWords();
  const search = useMemo(() => createSearch(options, searchTextOf, (option) => option.code), [options]);
  const { items, areNearest } = useMemo(() => search(query), [search, query]);

  const list = useRef<FlatList>(null);
  const revealed = useRef(false);
  // A long list opens at its chosen row. One that is not drawn whole is for searching, and opens at the top.
  const revealChosen = (_width: number, height: number): void => {
    if (revealed.current || options.length > DRAWN_AT_FIRST) return;
    revealed.current = true;
    const rowsAbove = options.findIndex((option) => option.value === value) - 2;
    if (rowsAbove > 0) list.current?.scrollToOffset({ offset: (rowsAbove * height) / options.length, animated: false });
  };

  return (
    <Sheet title={title} onClose={onClose} tall={searchable}>
      {searchable && (
        <TextField
          label={t('common.search')}
          placeholder={t('common.search')}
          hideLabel
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      {areNearest && (
        <View style={styles.search}>
          <Notice icon="magnify" message={t('common.nearestMatches')} />
        </View>
      )}
      <FlatList
        ref={list}
        role="radiogroup"
        aria-label={title}
        data={items}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={DRAWN_AT_FIRST}
        onContentSizeChange={revealChosen}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text color="inkSoft" center style={styles.none}>
            {t('common.noMatches')}
          </Text>
        }
        renderItem={({ item }) => (
          <OptionRow option={item} chosen={item.value === value} onPress={() => onChoose(item.value)} />
        )}
      />
    </Sheet>
  );
}

function OptionRow({
  option,
  chosen,
  onPress,
}: {
  option: Option<unknown>;
  chosen: boolean;
  onPress(): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={[option.label, option.detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      {option.icon && <Icon name={option.icon} size={20} color="accent" />}
      <View style={styles.words}>
        <Text variant={chosen ? 'strong' : 'body'}>{option.label}</Text>
        {!!option.detail && (
          <Text variant="caption" color="inkSoft">
            {option.detail}
          </Text>
        )}
      </View>
      {chosen && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
  list: { paddingBottom: space.lg },
  none: { padding: space.xl },
  row: {
    minHeight: size.control + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  chosen: { backgroundColor: colors.accentSoft },
  words: { flex: 1 },
}));
