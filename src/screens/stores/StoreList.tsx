import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { ListCell } from '../../components/list/ListCell';
import { makeStyles, space } from '../../components/theme';
import { IconButton, TextField } from '../../components/ui';
import type { ListedStore } from '../../utils/places/storeOrder';
import { useWords } from '../../utils/strings';

interface StoreListProps {
  stores: ListedStore[];
  /** Changes with the order. Recycled rows would be read out, and tabbed through, in the order that they had before. */
  orderKey: string;
  /** The list goes back to its top when this or the query changes. */
  topKey: string | null;
  /** On top of its share of the screen. */
  extraHeight: number;
  /** Beside the search box, while that is empty. */
  tool: ReactNode;
  /** Scrolls away with the rows, so that it cannot crowd them out at large text sizes. */
  header: ReactElement;
  footer: ReactElement;
  empty: ReactElement | null;
  renderRow(store: ListedStore): ReactElement;
  query: string;
  onQueryChange(query: string): void;
}

export function StoreList(props: StoreListProps): ReactElement {
  const { stores, orderKey, topKey, extraHeight, tool, header, footer, empty, renderRow, query, onQueryChange } = props;
  const styles = useStyles();
  const { t } = useWords();
  const list = useRef<FlashListRef<ListedStore>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, topKey]);

  const clear = (): void => {
    onQueryChange('');
    Keyboard.dismiss();
  };

  return (
    <View style={[styles.panel, { flexBasis: extraHeight }]}>
      <View style={styles.search}>
        <TextField
          label={t('map.search')}
          placeholder={t('map.search')}
          hideLabel
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChangeText={onQueryChange}
          style={styles.fill}
        />
        {query ? <IconButton icon="close" label={t('map.clearSearch')} onPress={clear} /> : tool}
      </View>
      <FlashList
        key={orderKey}
        ref={list}
        data={stores}
        keyExtractor={({ store }) => store.id}
        renderItem={({ item }) => renderRow(item)}
        CellRendererComponent={ListCell}
        // Otherwise the list follows its top row down when a fix arrives and changes the order.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={empty}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { flexGrow: 1, flexShrink: 1, backgroundColor: colors.paper },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  fill: { flex: 1 },
}));
