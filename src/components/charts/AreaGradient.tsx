import type { ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

interface AreaGradientProps {
  id: string;
  endOpacity?: number;
}

export function AreaGradient({
  id,
  endOpacity = 0.06,
}: AreaGradientProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
        <Stop offset={0} stopColor={colors.brand} stopOpacity={0.55} />
        <Stop offset={1} stopColor={colors.brand} stopOpacity={endOpacity} />
      </LinearGradient>
    </Defs>
  );
}
