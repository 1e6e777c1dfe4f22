import { Fragment, memo, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import {
  getNameFontSize,
  layOutHighLabel,
  layOutNames,
} from '../../domain/charts/chartLabels';
import type { ProfileChartLayout } from '../../domain/charts/profileChartLayout';
import { projectPoint } from '../../domain/charts/profilePaths';
import type { WaypointFields } from '../../domain/entities';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../styles/theme';
import { ChartLabel } from './ChartLabel';
import { SummitDot, WaypointDot } from './ProfileShapes';

interface ProfileLabelsProps {
  points: readonly WaypointFields[];
  highIndex: number;
  layout: ProfileChartLayout;
  /** Every point has a dot already. */
  hasDots: boolean;
}

/** The high point's label, and the other names that fit. */
export const ProfileLabels = memo(function ProfileLabelsView({
  points,
  highIndex,
  layout,
  hasDots,
}: ProfileLabelsProps): ReactElement {
  const { colors } = useTheme();
  const { scale, fontSize } = layout;
  const { box, name, figures } = layOutHighLabel(
    points[highIndex],
    layout,
    useFormatter(),
  );
  const x = (box.left + box.right) / 2;
  const nameFontSize = getNameFontSize(layout);

  return (
    <>
      {layOutNames(points, highIndex, box, layout).map(label => (
        <Fragment key={label.index}>
          {!hasDots && (
            <WaypointDot {...projectPoint(points[label.index], scale)} />
          )}
          <ChartLabel
            testID="waypoint-name"
            x={(label.box.left + label.box.right) / 2}
            y={(label.box.top + label.box.bottom) / 2}
            text={label.text}
            fontSize={nameFontSize}
            color="onSurface"
            weight="500"
          />
        </Fragment>
      ))}
      <SummitDot {...projectPoint(points[highIndex], scale)} radius={6} />
      <Rect
        x={box.left}
        y={box.top}
        width={box.right - box.left}
        height={box.bottom - box.top}
        rx={fontSize}
        fill={colors.inverseSurface}
      />
      {name !== undefined && (
        <ChartLabel
          testID="high-point-name"
          x={x}
          y={box.top + fontSize}
          text={name}
          fontSize={nameFontSize}
          color="onInverseSurface"
        />
      )}
      <ChartLabel
        testID="high-point-label"
        x={x}
        y={box.bottom - fontSize}
        text={figures}
        fontSize={fontSize}
        color="onInverseSurface"
        weight="700"
      />
    </>
  );
});
