import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackHeader } from '../components/common/StackHeader';
import { HoursSummary } from '../components/totals/HoursSummary';
import { NoWalksMessage } from '../components/totals/NoWalksMessage';
import { RouteRanking } from '../components/totals/RouteRanking';
import { useFormatter } from '../hooks/useFormatter';
import { usePeriod } from '../hooks/usePeriod';
import { popToRoutes } from '../navigation/navigationActions';
import type { ScreenProps } from '../navigation/routeParams';

export function WalkingHoursScreen({
  navigation,
  route: { params },
}: ScreenProps<'WalkingHours'>): ReactElement {
  const { formatExactTime } = useFormatter();
  const { totals, ...period } = usePeriod(params.year);

  return (
    <Screen
      header={
        <StackHeader
          title="Walking hours"
          subtitle={period.year ?? 'All time'}
        />
      }
    >
      {totals === null ? (
        <NoWalksMessage
          onOpenRoutes={() => navigation.dispatch(popToRoutes())}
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
                {...period}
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
