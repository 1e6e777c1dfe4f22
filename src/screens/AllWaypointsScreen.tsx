import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { PlusIcon } from '../components/common/icons';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { VirtualList } from '../components/common/VirtualList';
import { FieldGroup } from '../components/forms/FieldGroup';
import { SearchField } from '../components/forms/SearchField';
import { RaisedRowProvider, RowCell } from '../components/waypoints/RaisedRow';
import { WaypointRow } from '../components/waypoints/WaypointRow';
import type { Waypoint } from '../domain/entities';
import { parseLength } from '../domain/format/lengthInput';
import { findInsertionIndex } from '../domain/routes/profile';
import { useAnnouncement } from '../hooks/announcements';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteRecord } from '../hooks/useRouteRecord';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useWaypointActions } from '../hooks/useWaypointActions';
import type { ScreenProps } from '../navigation/routeParams';
import { getProfileStats } from '../store/memoizedFunctions';
import { SCREEN_MARGIN, SPACING } from '../styles/metrics';

export function AllWaypointsScreen({
  navigation,
  route: { params },
}: ScreenProps<'AllWaypoints'>): ReactElement {
  const { route, waypoints } = useRouteRecord(params.routeId);
  const { formatCount, distanceUnit, separators } = useFormatter();
  const { isStacked } = useScreenLayout();
  const actions = useWaypointActions();
  const stats = getProfileStats(waypoints);
  const listRef = useRef<FlashListRef<Waypoint>>(null);
  const [distanceText, setDistanceText] = useState('');
  const distanceError = /\d/.test(distanceText)
    ? parseLength(distanceText, distanceUnit, separators, '').error
    : undefined;

  useAnnouncement(distanceError);

  function scrollToDistance(text: string): void {
    setDistanceText(text);
    const distanceM = parseLength(text, distanceUnit, separators, '').value;
    if (distanceM !== undefined) {
      const index = Math.min(
        findInsertionIndex(waypoints, distanceM),
        waypoints.length - 1,
      );
      listRef.current?.scrollToIndex({ index, animated: false });
    }
  }

  return (
    <Screen
      header={
        <StackHeader
          title={formatCount(waypoints.length, 'waypoint')}
          subtitle={route.name}
        />
      }
      footer={
        <Button
          label="Add waypoint"
          icon={PlusIcon}
          onPress={() =>
            navigation.navigate('WaypointEditor', { routeId: route.id })
          }
        />
      }
    >
      <View style={styles.search}>
        <FieldGroup error={distanceError}>
          <SearchField
            label={`Go to distance (${distanceUnit.symbol})`}
            placeholder={isStacked ? `Go to ${distanceUnit.symbol}` : undefined}
            keyboardType="decimal-pad"
            query={distanceText}
            onChange={scrollToDistance}
          />
        </FieldGroup>
      </View>
      <RaisedRowProvider>
        <VirtualList
          ref={listRef}

          // Any touch closes the keypad first: it would cover Undo, and a sheet cannot avoid one that is already open.
          keyboardShouldPersistTaps="never"
          onTouchStart={Keyboard.dismiss}
          data={waypoints}
          keyExtractor={waypoint => waypoint.id}
          CellRendererComponent={RowCell}
          renderItem={({ index }) => (
            <WaypointRow
              waypoints={waypoints}
              index={index}
              stats={stats}
              actions={actions}
            />
          )}
        />
      </RaisedRowProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
