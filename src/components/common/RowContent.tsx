import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import type { ColorToken } from '../../styles/colors';
import { createFlexibleStyle, LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import type { LucideIcon } from './icons';

export interface RowContentProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  maxSubtitleLines?: number;
  color?: ColorToken;
  /** Shown at the end of the row, or on a line of its own where it does not fit. */
  children?: ReactNode;
}

const MIN_TEXT_WIDTH = 96;

/** An icon badge, a title with a subtitle, and a trailing value. */
export function RowContent({
  icon,
  title,
  subtitle,
  maxSubtitleLines,
  color,
  children,
}: RowContentProps): ReactElement {
  const { fontScale, isStacked } = useScreenLayout();
  return (
    <View style={[styles.row, LAYOUT.row]}>
      {!isStacked && <IconBadge icon={icon} color={color} />}
      <View style={[LAYOUT.fill, LAYOUT.spread]}>
        <View style={createFlexibleStyle(MIN_TEXT_WIDTH * fontScale)}>
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" numberOfLines={maxSubtitleLines}>
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
