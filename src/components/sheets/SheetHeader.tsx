import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { SPRING } from '../../styles/motion';
import { useTheme } from '../../styles/theme';
import { FittedText } from '../common/FittedText';
import { IconButton } from '../common/IconButton';
import { CloseIcon } from '../common/icons';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface SheetHeaderProps {
  title: string;
  /** The sheet's translation, which dragging the header changes. */
  offsetY: SharedValue<number>;
  onClose(): void;
}

/** Only the header drags the sheet, so that the gesture never competes with scrolling or a picker wheel. */
export function SheetHeader({
  title,
  offsetY,
  onClose,
}: SheetHeaderProps): ReactElement {
  const { colors } = useTheme();
  const { contentWidth } = useScreenLayout();
  const pan = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      offsetY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      // The sheet returns in either case, because unsaved input can keep it open.
      offsetY.set(withSpring(0, SPRING));
      if (
        isCompleted &&
        (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY)
      ) {
        scheduleOnRN(onClose);
      }
    });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <View
          style={[styles.handle, { backgroundColor: colors.inputBorder }]}
        />
        <View style={styles.titleRow}>
          <FittedText
            role="heading"
            variant="section"
            text={title}
            width={contentWidth - MIN_TOUCH_SIZE}
            lineCount={2}
            style={LAYOUT.fill}
          />
          <IconButton
            label="Close"
            icon={CloseIcon}
            hasBadge
            onPress={onClose}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginTop: SPACING.sm,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 10,
    paddingVertical: SPACING.xs,
  },
});
