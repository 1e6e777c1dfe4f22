import type { FlashListProps } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { SearchField } from '../forms/SearchField';
import { AppText } from './AppText';
import { Surface } from './Surface';
import { VirtualList } from './VirtualList';

interface SearchableListProps<Item> extends Pick<
  FlashListProps<Item>,
  'CellRendererComponent'
> {
  label: string;
  /** For enlarged text, where `label` would be cut. */
  shortLabel: string;
  /** Must be memoised. */
  search(query: string): readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item, rowIndex: number, rowCount: number): ReactElement;
}

/** A search field above the rows that it finds. */
export function SearchableList<Item>({
  label,
  shortLabel,
  search,
  getKey,
  renderRow,
  CellRendererComponent,
}: SearchableListProps<Item>): ReactElement {
  const { isStacked } = useScreenLayout();
  const [query, setQuery] = useState('');
  const items = useMemo(() => search(query), [search, query]);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={label}
          placeholder={isStacked ? shortLabel : label}
          query={query}
          onChange={setQuery}
        />
      </View>
      <VirtualList
        // A new list starts at its top. FlashList can also throw when a filter removes many recycled rows at once.
        key={query}
        // Any touch closes the keyboard: it would cover Undo, and a sheet cannot avoid one that is already open.
        onTouchStart={Keyboard.dismiss}
        data={items}
        keyExtractor={getKey}
        CellRendererComponent={CellRendererComponent}
        ListEmptyComponent={
          <Surface isPadded>
            <AppText variant="secondary">
              {query === ''
                ? 'There are none.'
                : `Nothing matches “${query.trim()}”.`}
            </AppText>
          </Surface>
        }
        renderItem={({ item, index }) => renderRow(item, index, items.length)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
