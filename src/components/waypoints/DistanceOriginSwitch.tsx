import type { ReactElement } from 'react';
import { SegmentedControl } from '../forms/SegmentedControl';

const OPTIONS = [
  { value: 'start', label: 'From start' },
  { value: 'previous', label: 'From previous' },
] as const;

interface DistanceOriginSwitchProps {
  isFromPrevious: boolean;
  onChange(isFromPrevious: boolean): void;
}

export function DistanceOriginSwitch({
  isFromPrevious,
  onChange,
}: DistanceOriginSwitchProps): ReactElement {
  return (
    <SegmentedControl
      label="Distances are measured"
      options={OPTIONS}
      value={isFromPrevious ? 'previous' : 'start'}
      onChange={origin => onChange(origin === 'previous')}
    />
  );
}
