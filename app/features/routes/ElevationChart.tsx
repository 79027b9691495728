import {
  DRAWING_SIZE,
  type ElevationProfile,
} from '@townbell/domain/routes/routeDrawing';
import type {RoutePoint} from '@townbell/domain/routes/routeLine';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {useTheme} from '../../styles/theme';
import {useFormatter} from '../../ui/format/useFormatter';
import {Row, Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';

const PLOT_HEIGHT = 76;
const MARKER_SIZE = 16;
/** Room above the highest point for half of the stroke. */
const TOP_MARGIN = 3;
const AXIS_FRACTIONS = [0, 0.5, 1];

interface ElevationChartProps {
  profile: ElevationProfile;
  lengthKm: number;
  currentPoint: RoutePoint | null;
}

export function ElevationChart({
  profile,
  lengthKm,
  currentPoint,
}: ElevationChartProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const {formatKilometers, formatMeters} = useFormatter();
  const marker = currentPoint && profile.projectPoint(currentPoint);
  const label = t('routes.profile', {
    lowest: formatMeters(profile.lowestM),
    highest: formatMeters(profile.highestM),
  });

  return (
    <Stack gap="xs" accessible role="img" aria-label={label}>
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={PLOT_HEIGHT}
          viewBox={`0 ${-TOP_MARGIN} ${DRAWING_SIZE} ${DRAWING_SIZE}`}
          preserveAspectRatio="none">
          <Path d={profile.areaPath} fill={colors.primaryContainer} />
          <Path
            d={profile.linePath}
            fill="none"
            stroke={colors.brand}
            strokeWidth={2.5}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
        {marker && (
          <View
            testID="ElevationMarker"
            style={[
              styles.marker,
              {left: `${marker.x}%`, top: `${marker.y + TOP_MARGIN}%`},
            ]}
          />
        )}
      </View>
      <Row justify="space-between">
        {AXIS_FRACTIONS.map(fraction => (
          <Text key={fraction} variant="caption" color="textSecondary">
            {formatKilometers(lengthKm * fraction)}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({colors, radius}) => ({
  plot: {height: PLOT_HEIGHT},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.info,
  },
}));
