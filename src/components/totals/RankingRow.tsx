import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../domain/format/formatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { createFlexibleStyle, LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { ShareBar } from '../charts/ShareBar';
import { AppText } from '../common/AppText';
import { GroupedRow, type GroupPosition } from '../common/GroupedRow';
import { ReadableGroup } from '../common/ReadableGroup';

const MIN_NAME_WIDTH = 96;

interface RankingRowProps extends GroupPosition {
  name: string;
  figure: Figure;
  /** The length of the bar, 0 to 1. */
  fraction: number;
  share?: string;
  onPress?(): void;
}

export function RankingRow({
  name,
  figure,
  fraction,
  share,
  onPress,
  ...position
}: RankingRowProps): ReactElement {
  const { fontScale } = useScreenLayout();
  return (
    <GroupedRow {...position}>
      <ReadableGroup
        label={[name, figure.spoken, share].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        <View style={LAYOUT.spread}>
          <AppText style={createFlexibleStyle(MIN_NAME_WIDTH * fontScale)}>
            {name}
          </AppText>
          <View style={LAYOUT.wrap}>
            <AppText variant={share ? 'secondary' : 'bodyStrong'}>
              {figure.text}
            </AppText>
            {share !== undefined && (
              <AppText variant="bodyStrong">{share}</AppText>
            )}
          </View>
        </View>
        <ShareBar fraction={fraction} />
      </ReadableGroup>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
