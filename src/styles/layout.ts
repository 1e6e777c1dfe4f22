import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from './metrics';

/** Flexbox arrangements that many components share. */
export const LAYOUT = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  stack: { gap: SPACING.md },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  /** Children sit at both ends, and move to a second line before any is clipped. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    flexShrink: 1,
  },
  screenContent: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.xl,
  },
  ignoresTouches: { pointerEvents: 'none' },
});

/**
 * For a child of `LAYOUT.spread` that fills its line and needs at least `minWidth`. It must not shrink:
 * Yoga gives the only child that both grows and shrinks a basis of 0, and the row then never wraps.
 */
export function createFlexibleStyle(minWidth: number): {
  flexGrow: number;
  flexBasis: number;
} {
  return { flexGrow: 1, flexBasis: minWidth };
}
