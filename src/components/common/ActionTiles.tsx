import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/metrics';
import { ActionList, getActionLabel, type ListAction } from './ActionList';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressTarget } from './PressTarget';
import { Surface } from './Surface';

interface ActionTilesProps {
  title: string;
  /** The subtitle of a disabled action is its reason, and is shown beneath the tiles. */
  actions: readonly ListAction[];
}

/** A titled group of actions side by side, or as a list for enlarged text. */
export function ActionTiles({
  title,
  actions,
}: ActionTilesProps): ReactElement {
  const { isStacked } = useScreenLayout();
  const reasons = new Set(
    actions.filter(action => action.isDisabled).map(action => action.subtitle),
  );
  return (
    <View style={styles.group}>
      <AppText variant="captionStrong" color="onSurfaceMuted">
        {title}
      </AppText>
      {isStacked ? (
        <ActionList actions={actions} />
      ) : (
        <>
          <View style={styles.tiles}>
            {actions.map(action => (
              <PressTarget
                key={action.title}
                label={getActionLabel(action)}
                disabled={action.isDisabled}
                onPress={action.onPress}
                style={styles.target}
              >
                <Surface
                  tint={action.isDisabled ? undefined : 'surfaceMuted'}
                  style={styles.tile}
                >
                  <Icon
                    icon={action.icon}
                    color={action.isDisabled ? 'inputBorder' : 'ascent'}
                  />
                  <AppText
                    variant="secondaryStrong"
                    color={action.isDisabled ? 'onSurfaceMuted' : 'onSurface'}
                    style={LAYOUT.centeredText}
                  >
                    {action.title}
                  </AppText>
                </Surface>
              </PressTarget>
            ))}
          </View>
          {Array.from(reasons, reason => (
            <AppText key={reason} variant="caption">
              {reason}
            </AppText>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  target: { flex: 1, flexDirection: 'row' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
});
