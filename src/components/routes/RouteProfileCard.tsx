import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { estimateTextWidth } from '../../domain/charts/axes';
import { formatDate } from '../../domain/format/dates';
import type { RouteRecord } from '../../domain/routeRecord';
import type { ProfileStats } from '../../domain/routes/profile';
import { describeProfile } from '../../domain/routes/profileText';
import type { SlopeDirection } from '../../domain/routes/slopes';
import { useChartMetrics } from '../../hooks/useChartLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { useUnwalkedEstimate } from '../../hooks/usePace';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useToday } from '../../hooks/useToday';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { TEXT_STYLES } from '../../styles/typography';
import { ProfilePlaceholder } from '../charts/ProfilePlaceholder';
import { ProfileSilhouette } from '../charts/ProfileSilhouette';
import { AppText } from '../common/AppText';
import { PressTarget } from '../common/PressTarget';
import { Surface } from '../common/Surface';
import { HeightChange } from '../figures/HeightChange';

const SILHOUETTE_HEIGHT = 72;
/** Of the ascent's and the descent's arrow together. */
const ARROWS_WIDTH = 36;

function CardFigure({
  label,
  isHalfWidth,
  children,
}: {
  label: string;
  isHalfWidth: boolean;
  children: ReactNode;
}): ReactElement {
  const { isStacked, contentWidth } = useScreenLayout();
  // In points: Yoga resolves a percentage minimum against a width that includes the padding.
  const halfWidthStyle = { minWidth: contentWidth * 0.4 };
  return (
    <View
      style={
        isStacked
          ? [styles.fullWidth, LAYOUT.spread]
          : isHalfWidth && halfWidthStyle
      }
    >
      <AppText variant="caption">{label}</AppText>
      {children}
    </View>
  );
}

interface RouteProfileCardProps {
  record: RouteRecord;
  stats: ProfileStats;
  onPress(routeId: string): void;
}

export const RouteProfileCard = memo(function RouteProfileCardView({
  record: { route, waypoints, walks },
  stats,
  onPress,
}: RouteProfileCardProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const { width } = useChartMetrics();
  const { formatLength, formatHeight, formatCount } = formatter;
  const estimate = useUnwalkedEstimate(walks, stats);
  const history =
    walks.length === 0
      ? 'Not walked yet'
      : `Walked ${formatCount(walks.length, 'time')} · last ${formatDate(walks[0].date, today)}`;

  const { isNarrow, fontScale } = useScreenLayout();
  const lengthText = formatLength(stats.lengthM).text;
  const highText = formatHeight(stats.highM).text;
  const figureText =
    lengthText +
    formatHeight(stats.ascentM).text +
    formatHeight(stats.descentM).text +
    highText;
  // Two rows of two, where one row would leave the last figure alone on a second.
  const isHalfWidth =
    isNarrow ||
    (estimateTextWidth(figureText, TEXT_STYLES.bodyStrong.fontSize) +
      ARROWS_WIDTH) *
      fontScale >
      width - 2 * SPACING.lg;

  function renderHeightChange(
    direction: SlopeDirection,
    heightChangeM: number | null,
  ): ReactElement {
    return heightChangeM === null ? (
      <AppText variant="bodyStrong">{formatHeight(null).text}</AppText>
    ) : (
      <HeightChange direction={direction} heightChangeM={heightChangeM} />
    );
  }

  return (
    <PressTarget
      label={[
        route.name,
        history,
        estimate?.spoken,
        describeProfile(waypoints, stats, formatter),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(route.id)}
      style={styles.card}
    >
      <Surface>
        <View style={styles.heading}>
          <AppText role="heading" variant="section">
            {route.name}
          </AppText>
          <AppText variant="secondary">{history}</AppText>
          {estimate && <AppText variant="secondary">{estimate.text}</AppText>}
        </View>
        {stats.hasProfile ? (
          <ProfileSilhouette
            points={waypoints}
            stats={stats}
            width={width}
            height={SILHOUETTE_HEIGHT}
          />
        ) : (
          <ProfilePlaceholder isCompact />
        )}
        <View style={[styles.figures, LAYOUT.spread]}>
          <CardFigure label="Length" isHalfWidth={isHalfWidth}>
            <AppText variant="bodyStrong">{lengthText}</AppText>
          </CardFigure>
          <CardFigure label="Ascent" isHalfWidth={isHalfWidth}>
            {renderHeightChange('ascent', stats.ascentM)}
          </CardFigure>
          <CardFigure label="Descent" isHalfWidth={isHalfWidth}>
            {renderHeightChange('descent', stats.descentM)}
          </CardFigure>
          <CardFigure label="High point" isHalfWidth={isHalfWidth}>
            <AppText variant="bodyStrong">{highText}</AppText>
          </CardFigure>
        </View>
      </Surface>
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  heading: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  figures: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    rowGap: SPACING.sm,
  },
  fullWidth: { width: '100%' },
});
