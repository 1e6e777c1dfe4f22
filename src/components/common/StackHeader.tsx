import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  action,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        label="Back"
        icon={ChevronLeftIcon}
        onPress={() => navigation.goBack()}
      />
      <View style={LAYOUT.fill}>
        <AppText
          role="heading"
          variant="section"
          numberOfLines={2}
          style={LAYOUT.centeredText}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="secondary"
            numberOfLines={1}
            style={LAYOUT.centeredText}
          >
            {subtitle}
          </AppText>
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
