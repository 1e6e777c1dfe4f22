import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../domain/format/dates';
import type { RouteSnapshot, Walk } from '../../domain/entities';
import { describeSnapshotChanges } from '../../domain/walks/snapshotChanges';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { DirectionArrow } from '../figures/DirectionArrow';
import { GroupedRow, type GroupPosition } from '../common/GroupedRow';
import { Icon } from '../common/Icon';
import { ArrowRightIcon, CheckIcon } from '../common/icons';
import { PressTarget } from '../common/PressTarget';

interface OutdatedWalkRowProps extends GroupPosition {
  walk: Walk;
  currentSnapshot: RouteSnapshot;
  isSelected: boolean;
  onToggle(walkId: string): void;
}

export const OutdatedWalkRow = memo(function OutdatedWalkRowView({
  walk,
  currentSnapshot,
  isSelected,
  onToggle,
  ...position
}: OutdatedWalkRowProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const date = formatDate(walk.date, useToday());
  const duration = formatter.formatWalkTime(walk.durationS);
  const changes = describeSnapshotChanges(walk, currentSnapshot, formatter);
  const spokenChanges = changes.map(
    ({ label, before, after }) =>
      `${label} from ${before.spoken} to ${after.spoken}`,
  );
  const checkboxStyle = isSelected
    ? { backgroundColor: colors.ascent, borderColor: colors.ascent }
    : { borderColor: colors.inputBorder };

  return (
    <GroupedRow {...position}>
      <PressTarget
        isRow
        role="checkbox"
        label={[date, duration.spoken, ...spokenChanges].join(', ')}
        aria-checked={isSelected}
        onPress={() => onToggle(walk.id)}
        style={[styles.row, LAYOUT.row]}
      >
        <View style={[styles.checkbox, LAYOUT.centered, checkboxStyle]}>
          {isSelected && <Icon icon={CheckIcon} color="surface" size={16} />}
        </View>
        <View style={[LAYOUT.fill, styles.lines]}>
          <AppText variant="bodyStrong">{`${date} · ${duration.text}`}</AppText>
          {changes.map(({ label, direction, before, after }) => (
            <View key={label} style={LAYOUT.spread}>
              <View style={LAYOUT.inline}>
                <AppText variant="secondary">{label}</AppText>
                {direction && (
                  <DirectionArrow direction={direction} size={14} />
                )}
              </View>
              <View style={LAYOUT.wrap}>
                <AppText variant="secondary">{before.text}</AppText>
                <Icon icon={ArrowRightIcon} size={14} />
                <AppText variant="secondaryStrong" color={direction}>
                  {after.text}
                </AppText>
              </View>
            </View>
          ))}
        </View>
      </PressTarget>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  checkbox: { width: 24, height: 24, borderRadius: 6, borderWidth: 2 },
  lines: { gap: 2 },
});
