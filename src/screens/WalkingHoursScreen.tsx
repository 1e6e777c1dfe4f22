import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackHeader } from '../components/common/StackHeader';
import { HoursSummary } from '../components/totals/HoursSummary';
import { NoWalksMessage } from '../components/totals/NoWalksMessage';
import { RouteRanking } from '../components/totals/RouteRanking';
import { useAppSelector } from '../hooks/storeHooks';
import { useFormatter } from '../hooks/useFormatter';
import type { ScreenProps } from '../navigation/routeParams';
import { selectTotals } from '../store/selectors';

export function WalkingHoursScreen({
  navigation,
}: ScreenProps<'WalkingHours'>): ReactElement {
  const { formatExactTime } = useFormatter();
  const totals = useAppSelector(selectTotals);

  return (
    <Screen header={<StackHeader title="Walking hours" />}>
      {totals === null ? (
        <NoWalksMessage
          onOpenRoutes={() => navigation.popTo('Tabs', { screen: 'Routes' })}
        />
      ) : (
        <RouteRanking
          entries={totals.durationByRoute}
          total={totals.durationS}
          formatValue={formatExactTime}
          onOpenRoute={routeId =>
            navigation.navigate('RouteDetail', { routeId })
          }
          header={
            <View>
              <HoursSummary
                totals={totals}
                onOpenWalk={({ routeId, id }) =>
                  navigation.navigate('WalkEditor', { routeId, walkId: id })
                }
              />
              <SectionHeader title="Hours by route" />
            </View>
          }
        />
      )}
    </Screen>
  );
}
