import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../domain/format/formatter';
import type { ValueChange } from '../../domain/walks/snapshotChanges';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { DirectionArrow } from '../figures/DirectionArrow';
import { Checkbox } from '../forms/Checkbox';
import { AppText } from './AppText';
import { GroupedRow, type GroupPosition } from './GroupedRow';
import { Icon } from './Icon';
import { ArrowRightIcon } from './icons';

interface ChangeRowProps extends GroupPosition {
  title: Pick<Figure, 'text' | 'spoken'>;
  subtitle?: string;
  changes: readonly ValueChange[];
  isChecked: boolean;
  isDisabled?: boolean;
  onToggle(): void;
}

/** A checkbox for one proposed change, with each value as it is and as it would become. */
export function ChangeRow({
  title,
  subtitle,
  changes,
  isFirst,
  isLast,
  ...checkboxProps
}: ChangeRowProps): ReactElement {
  const spokenChanges = changes.map(
    ({ label, before, after }) =>
      `${label} from ${before.spoken} to ${after.spoken}`,
  );
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <Checkbox
        {...checkboxProps}
        isRow
        label={[title.spoken, subtitle, ...spokenChanges]
          .filter(Boolean)
          .join(', ')}
        style={styles.row}
      >
        <AppText variant="bodyStrong">{title.text}</AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary">{subtitle}</AppText>
        )}
        {changes.map(({ label, direction, before, after }) => (
          <View key={label} style={[LAYOUT.spread, styles.change]}>
            <View style={LAYOUT.inline}>
              <AppText variant="secondary">{label}</AppText>
              {direction && <DirectionArrow direction={direction} size={14} />}
            </View>
            <View style={LAYOUT.wrap}>
              <AppText variant="secondary" style={LAYOUT.shrink}>
                {before.text}
              </AppText>
              <Icon icon={ArrowRightIcon} size={14} />
              <AppText
                variant="secondaryStrong"
                color={direction}
                style={LAYOUT.shrink}
              >
                {after.text}
              </AppText>
            </View>
          </View>
        ))}
      </Checkbox>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  // The box stays beside the title, because a row can be taller than the window.
  row: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  change: { marginTop: 2 },
});
