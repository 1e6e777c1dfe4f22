import { Fragment, type ReactElement } from 'react';
import { Line } from 'react-native-svg';
import {
  TICK_LABEL_GAP,
  type Tick,
} from '../../domain/charts/profileChartLayout';
import type { PlotArea } from '../../domain/charts/profilePaths';
import { useTheme } from '../../styles/theme';
import { ChartLabel } from './ChartLabel';

interface ValueAxisProps {
  ticks: readonly Tick[];
  unitSymbol?: string;
  plot: PlotArea;
  fontSize: number;
}

/** The y axis: its unit, labels and grid lines. */
export function ValueAxis({
  ticks,
  unitSymbol,
  plot,
  fontSize,
}: ValueAxisProps): ReactElement {
  const { colors } = useTheme();
  const labelProps = {
    x: plot.left - TICK_LABEL_GAP,
    anchor: 'end',
    fontSize,
  } as const;
  return (
    <>
      {unitSymbol !== undefined && (
        <ChartLabel
          {...labelProps}
          y={plot.top - fontSize * 1.4}
          text={unitSymbol}
        />
      )}
      {ticks.map(({ position, label }) => (
        <Fragment key={label}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={position}
            y2={position}
            stroke={colors.divider}
          />
          <ChartLabel {...labelProps} y={position} text={label} />
        </Fragment>
      ))}
    </>
  );
}
