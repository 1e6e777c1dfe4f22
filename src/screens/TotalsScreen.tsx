import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { TabTitle } from '../components/common/TabTitle';
import { MonthlyTotals } from '../components/totals/MonthlyTotals';
import { NoWalksMessage } from '../components/totals/NoWalksMessage';
import { RouteRanking } from '../components/totals/RouteRanking';
import { TotalsSummary } from '../components/totals/TotalsSummary';
import { useAppSelector } from '../hooks/storeHooks';
import { useFormatter } from '../hooks/useFormatter';
import { selectTotals } from '../store/selectors';

export function TotalsScreen(): ReactElement {
  const navigation = useNavigation();
  const { formatLength } = useFormatter();
  const totals = useAppSelector(selectTotals);
  const openRoute = (routeId: string): void =>
    navigation.navigate('RouteDetail', { routeId });

  return (
    <Screen
      isTab
      header={
        <TabTitle title="Totals" caption={totals ? 'All time' : undefined} />
      }
    >
      {totals === null ? (
        <NoWalksMessage
          onOpenRoutes={() => navigation.navigate('Tabs', { screen: 'Routes' })}
        />
      ) : (
        <RouteRanking
          entries={totals.distanceByRoute}
          total={totals.distanceM}
          formatValue={formatLength}
          emptyMessage="No distance yet: these walks were logged on routes without a profile. Add waypoints, then review the walks on the route."
          onOpenRoute={openRoute}
          header={
            <View>
              <TotalsSummary
                totals={totals}
                onOpenHours={() => navigation.navigate('WalkingHours')}
                onOpenRoute={openRoute}
              />
              <SectionHeader title="By month" />
              <MonthlyTotals sumsByMonth={totals.sumsByMonth} />
              <SectionHeader title="Distance by route" />
            </View>
          }
        />
      )}
    </Screen>
  );
}
