import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { FittedText } from './FittedText';
import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  /** Defaults to going back. */
  onBack?(): void;
}

export function StackHeader({
  title,
  subtitle,
  action,
  onBack,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const width =
    useScreenLayout().contentWidth - 2 * MIN_TOUCH_SIZE + 2 * SPACING.md;
  return (
    <View style={styles.header}>
      <IconButton
        label="Back"
        icon={ChevronLeftIcon}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={LAYOUT.fill}>
        <FittedText
          role="heading"
          variant="section"
          text={title}
          width={width}
          lineCount={2}
          style={LAYOUT.centeredText}
        />
        {subtitle !== undefined && (
          <FittedText
            variant="secondary"
            text={subtitle}
            width={width}
            lineCount={1}
            style={LAYOUT.centeredText}
          />
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  action: { width: MIN_TOUCH_SIZE },
});
