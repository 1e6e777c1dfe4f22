import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { TabTitle } from '../components/common/TabTitle';
import { ChipGroup } from '../components/forms/ChipGroup';
import { MonthlyTotals } from '../components/totals/MonthlyTotals';
import { NoWalksMessage } from '../components/totals/NoWalksMessage';
import { RouteRanking } from '../components/totals/RouteRanking';
import { TimeOnlyNotice } from '../components/totals/TimeOnlyNotice';
import { TotalsSummary } from '../components/totals/TotalsSummary';
import { createFigure } from '../domain/format/formatter';
import { useAppSelector } from '../hooks/storeHooks';
import { useFormatter } from '../hooks/useFormatter';
import { usePeriod } from '../hooks/usePeriod';
import { selectReviewableRoutes, selectTotals } from '../store/selectors';
import { LAYOUT } from '../styles/layout';
import { SCREEN_MARGIN, SPACING } from '../styles/metrics';

const ALL_TIME = 'all';

export function TotalsScreen(): ReactElement {
  const navigation = useNavigation();
  const { formatLength } = useFormatter();
  const [chosenYear, setChosenYear] = useState<string>();
  const { year, totals, ...hoursCardProps } = usePeriod(chosenYear);
  const years = useAppSelector(state => selectTotals(state)?.durationByYear);
  const reviewableRoutes = useAppSelector(
    state => selectReviewableRoutes(state, year),
    shallowEqual,
  );
  const openRoute = (routeId: string): void =>
    navigation.navigate('RouteDetail', { routeId });

  if (totals === null || years === undefined) {
    return (
      <Screen isTab header={<TabTitle title="Totals" />}>
        <NoWalksMessage
          onOpenRoutes={() => navigation.navigate('Tabs', { screen: 'Routes' })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      header={
        <TabTitle
          title="Totals"
          link={{
            label: 'All walks',
            onPress: () => navigation.navigate('AllWalks', {}),
          }}
        />
      }
    >
      <View style={styles.chips}>
        <ChipGroup
          label="Period"
          options={[
            { value: ALL_TIME, label: 'All time' },
            ...years.map(entry => ({ value: entry.year, label: entry.year })),
          ]}
          value={year ?? ALL_TIME}
          onChange={value =>
            setChosenYear(value === ALL_TIME ? undefined : value)
          }
        />
      </View>
      <RouteRanking
        entries={totals.distanceByRoute}
        total={totals.distanceM}
        formatValue={formatLength}
        emptyMessage="No distance yet: these walks were logged on routes without a profile. Add waypoints, then review the walks on the route."
        onOpenRoute={openRoute}
        header={
          <View>
            <View style={LAYOUT.stack}>
              <TimeOnlyNotice
                entries={reviewableRoutes}
                onReview={routeId =>
                  navigation.navigate('ReviewWalks', { routeId })
                }
              />
              <TotalsSummary
                {...hoursCardProps}
                totals={totals}
                onOpenHours={() =>
                  navigation.navigate('WalkingHours', { year })
                }
                onOpenRoute={openRoute}
              />
            </View>
            <SectionHeader
              title="By month"
              caption={createFigure(year ?? 'Last 12 months')}
            />
            <MonthlyTotals
              sumsByMonth={totals.sumsByMonth}
              year={year}
              onOpenMonth={month => navigation.navigate('AllWalks', { month })}
            />
            <SectionHeader title="Distance by route" />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
});
