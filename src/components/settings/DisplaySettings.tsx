import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type {
  AppearanceSetting,
  Settings,
  UnitSystem,
} from '../../domain/settings';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../forms/SegmentedControl';
import { Surface } from '../common/Surface';

const UNIT_OPTIONS: readonly { value: UnitSystem; label: string }[] = [
  { value: 'metric', label: 'Metric (km, m)' },
  { value: 'milesAndMetres', label: 'Miles with metres' },
  { value: 'imperial', label: 'Imperial (mi, ft)' },
];

const APPEARANCE_OPTIONS: readonly {
  value: AppearanceSetting;
  label: string;
}[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

interface DisplaySettingsProps {
  settings: Settings;
  onChange(changes: Partial<Settings>): void;
}

export function DisplaySettings({
  settings,
  onChange,
}: DisplaySettingsProps): ReactElement {
  return (
    <Surface style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        Units
      </AppText>
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={settings.units}
        onChange={units => onChange({ units })}
      />
      <AppText role="heading" variant="bodyStrong" style={styles.laterHeading}>
        Appearance
      </AppText>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={appearance => onChange({ appearance })}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.sm },
  laterHeading: { marginTop: SPACING.sm },
});
