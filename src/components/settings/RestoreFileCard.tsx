import type { ReactElement } from 'react';
import type { DataSet } from '../../domain/entities';
import { formatList } from '../../domain/format/text';
import { useFormatter } from '../../hooks/useFormatter';
import { FileBracesIcon } from '../common/icons';
import { RowContent } from '../common/RowContent';
import { Surface } from '../common/Surface';

export function RestoreFileCard({
  fileName,
  dataSet: { routes, waypoints, walks },
}: {
  fileName: string;
  dataSet: DataSet;
}): ReactElement {
  const { formatCount } = useFormatter();
  const counts = [
    formatCount(routes.length, 'route'),
    formatCount(waypoints.length, 'waypoint'),
    formatCount(walks.length, 'walk'),
  ];
  return (
    <Surface>
      <RowContent
        icon={FileBracesIcon}
        title={fileName}
        subtitle={`Holds ${formatList(counts)}`}
      />
    </Surface>
  );
}
