import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { EmptyMessage } from '../components/common/EmptyMessage';
import { PlusIcon } from '../components/common/icons';
import { RidgeIllustration } from '../components/common/illustrations';
import { Screen } from '../components/common/Screen';
import { TabTitle } from '../components/common/TabTitle';
import { VirtualList } from '../components/common/VirtualList';
import { ChipGroup } from '../components/forms/ChipGroup';
import { SearchField } from '../components/forms/SearchField';
import {
  FLOATING_BUTTON_SIZE,
  NewRouteButton,
} from '../components/routes/NewRouteButton';
import { RouteProfileCard } from '../components/routes/RouteProfileCard';
import type { RouteRecord } from '../domain/routeRecord';
import { searchRoutes } from '../domain/routes/routeOrder';
import type { RouteSort } from '../domain/settings';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useSortedRecords } from '../hooks/useSortedRecords';
import { getProfileStats } from '../store/memoizedFunctions';
import { selectHasRoutes } from '../store/selectors';
import { saveSettings } from '../store/settingsThunks';
import { SCREEN_MARGIN, SPACING } from '../styles/metrics';

const SORT_OPTIONS: readonly { value: RouteSort; label: string }[] = [
  { value: 'lastWalked', label: 'Last walked' },
  { value: 'name', label: 'Name' },
  { value: 'created', label: 'Date created' },
];

function getRouteId(record: RouteRecord): string {
  return record.route.id;
}

function RouteBrowser(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const routeSort = useAppSelector(state => state.settings.routeSort);
  const sortedRecords = useSortedRecords(routeSort);
  const [query, setQuery] = useState('');
  const records = useMemo(
    () => searchRoutes(sortedRecords, query),
    [sortedRecords, query],
  );

  // An old search would hide a route that was just created, renamed or restored.
  const routeWriteCount = useAppSelector(
    state => state.session.routeWriteCount,
  );
  useEffect(() => setQuery(''), [routeWriteCount]);

  const listRef = useRef<FlashListRef<RouteRecord>>(null);
  useScrollToTop(listRef);

  const openRoute = useCallback(
    (routeId: string) => {
      Keyboard.dismiss();
      navigation.navigate('RouteDetail', { routeId });
    },
    [navigation],
  );
  const renderCard = useCallback<ListRenderItem<RouteRecord>>(
    ({ item }) => (
      <RouteProfileCard
        record={item}
        stats={getProfileStats(item.waypoints)}
        onPress={openRoute}
      />
    ),
    [openRoute],
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField label="Search routes" query={query} onChange={setQuery} />
        <ChipGroup
          label="Sort by"
          options={SORT_OPTIONS}
          value={routeSort}
          onChange={value => dispatch(saveSettings({ routeSort: value }))}
        />
      </View>
      {records.length > 0 ? (
        <VirtualList
          // A new list starts at its top. FlashList can also throw when a filter removes many recycled rows at once.
          key={`${routeSort}:${query}`}
          ref={listRef}
          data={records}
          keyExtractor={getRouteId}
          renderItem={renderCard}
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      ) : (
        <EmptyMessage
          isAtTop
          title="No matching routes"
          message={`No route has “${query.trim()}” in its name.`}
        >
          <Button
            label="Show all routes"
            variant="secondary"
            onPress={() => setQuery('')}
          />
        </EmptyMessage>
      )}
    </>
  );
}

export function RoutesScreen(): ReactElement {
  const navigation = useNavigation();
  const hasRoutes = useAppSelector(selectHasRoutes);
  const openNewRoute = (): void => navigation.navigate('NewRoute');

  return (
    <Screen
      isTab
      header={<TabTitle title="Routes" />}
      floatingButton={hasRoutes && <NewRouteButton onPress={openNewRoute} />}
    >
      {hasRoutes ? (
        <RouteBrowser />
      ) : (
        <EmptyMessage
          illustration={<RidgeIllustration />}
          title="No routes yet"
          message="Type distances and heights from your map to see the shape of a walk."
        >
          <Button label="New route" icon={PlusIcon} onPress={openNewRoute} />
        </EmptyMessage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6, gap: 6 },
  list: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: FLOATING_BUTTON_SIZE + SPACING.xl,
  },
});
