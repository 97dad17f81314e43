import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Store } from '#domain/api/stores';
import type { Ranked } from '#domain/geo';
import { makeStyles, space } from '../../components/theme';
import { IconButton, Text, TextField } from '../../components/ui';
import { searchKey } from '../../utils/format/searchKey';
import { strings } from '../../utils/strings';

const searchKeys = new WeakMap<Store, string>();

function matches(store: Store, terms: string[]): boolean {
  const key = searchKeys.get(store) ?? searchKey(`${store.name} ${store.address}`);
  searchKeys.set(store, key);
  return terms.every((term) => key.includes(term));
}

interface StoreListProps {
  stores: Ranked<Store>[];
  /** The list goes back to its top when this changes. */
  topKey: string | undefined;
  /** Scrolls away with the rows, so that it cannot crowd them out at large text sizes. */
  header(isSearching: boolean): ReactNode;
  footer: ReactElement;
  renderRow(store: Ranked<Store>): ReactElement;
  query: string;
  onQueryChange(query: string): void;
}

export function StoreList(props: StoreListProps): ReactElement {
  const { stores, topKey, header, footer, renderRow, query, onQueryChange } = props;
  const styles = useStyles();
  const list = useRef<FlashListRef<Ranked<Store>>>(null);
  const wanted = searchKey(useDeferredValue(query));
  const found = useMemo(() => {
    const terms = wanted.split(/\s+/);
    return wanted ? stores.filter(({ place }) => matches(place, terms)) : stores;
  }, [stores, wanted]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [wanted, topKey]);

  return (
    <View style={styles.panel}>
      <View style={styles.search}>
        <TextField
          label={strings.map.search}
          placeholder={strings.map.search}
          hideLabel
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChangeText={onQueryChange}
          style={styles.fill}
        />
        {!!query && <IconButton icon="close" label={strings.map.clearSearch} onPress={() => onQueryChange('')} />}
      </View>
      <FlashList
        ref={list}
        data={found}
        keyExtractor={({ place }) => place.id}
        renderItem={({ item }) => renderRow(item)}
        // Otherwise the list follows its top row down when a fix arrives and changes the order.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={<>{header(wanted !== '')}</>}
        ListFooterComponent={footer}
        ListEmptyComponent={
          <Text role="status" color="inkSoft" center style={styles.none}>
            {strings.map.noMatches}
          </Text>
        }
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { flex: 1, backgroundColor: colors.paper },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  fill: { flex: 1 },
  none: { padding: space.xl },
}));
