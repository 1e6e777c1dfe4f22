import type { ReactElement } from 'react';
import { SegmentedControl } from '../forms/SegmentedControl';

const OPTIONS = [
  { value: 'start', label: 'From start' },
  { value: 'previous', label: 'From previous' },
] as const;

interface DistanceOriginSwitchProps {
  /** `undefined` until a choice is made. */
  isFromPrevious: boolean | undefined;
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
      value={
        isFromPrevious === undefined
          ? undefined
          : OPTIONS[Number(isFromPrevious)].value
      }
      onChange={origin => onChange(origin === 'previous')}
    />
  );
}
