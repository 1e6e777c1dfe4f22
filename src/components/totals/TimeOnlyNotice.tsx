import type { ReactElement } from 'react';
import type { RankedRoute } from '../../domain/walks/totals';
import { useFormatter } from '../../hooks/useFormatter';
import { Notice } from '../common/Notice';

interface TimeOnlyNoticeProps {
  /** The routes that now have a profile, each with the count of its walks that have no distance. */
  entries: readonly RankedRoute[];
  onReview(routeId: string): void;
}

/** It leads to one route at a time. */
export function TimeOnlyNotice({
  entries,
  onReview,
}: TimeOnlyNoticeProps): ReactElement | null {
  const { formatCount } = useFormatter();
  if (entries.length === 0) {
    return null;
  }
  const [{ route, value: walkCount }, ...others] = entries;
  const walks = `${formatCount(walkCount, 'walk')} on “${route.name}” ${walkCount === 1 ? 'counts' : 'count'}`;
  const rest =
    others.length > 0
      ? ` The same goes for ${formatCount(others.length, 'other route')}.`
      : '';
  return (
    <Notice
      message={`${walks} for time only, but the route now has a profile.${rest}`}
      link={{ label: 'Review', onPress: () => onReview(route.id) }}
    />
  );
}
