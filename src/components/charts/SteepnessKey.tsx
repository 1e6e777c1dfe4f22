import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { FILL_COLORS, FILL_OPACITIES } from './ColoredLegs';

const CLASS_LABELS = ['Under 10%', '10–20%', 'Over 20%'];

export function SteepnessKey(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={LAYOUT.wrap}>
      {CLASS_LABELS.map((label, index) => (
        <View key={label} style={LAYOUT.inline}>
          <View style={[styles.swatch, { opacity: FILL_OPACITIES[index] }]}>
            {Object.values(FILL_COLORS).map(color => (
              <View
                key={color}
                style={[LAYOUT.fill, { backgroundColor: colors[color] }]}
              />
            ))}
          </View>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexDirection: 'row',
    width: 18,
    height: 10,
    borderRadius: 3,
    overflow: 'hidden',
  },
});
