import type {CameraDirection} from '@townbell/domain/ar/cameraDirection';
import {layoutLabels, type PlaceLabel} from '@townbell/domain/ar/labelLayout';
import {getFocalLength, projectHorizon} from '@townbell/domain/ar/projection';
import {useCallback, useMemo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PlaceSummary} from '../../services/content/contentQueries';
import {MIN_TOUCH_TARGET, spacing} from '../../styles/tokens';
import {useFormatter} from '../../ui/format/useFormatter';
import {useAccumulatedValue} from '../../ui/useAccumulatedValue';
import {ArLabel, LABEL_HEIGHT, LABEL_WIDTH} from './ArLabel';
import type {NearbyPlace} from './useSurroundings';

/** On an upright phone the rows rise from this fraction of the height, a little below the horizon, to the header. */
const ROWS_BOTTOM_FRACTION = 0.66;
const HEADER_HEIGHT = MIN_TOUCH_TARGET + spacing.md;

interface ArLabelLayerProps {
  places: NearbyPlace[];
  direction: DerivedValue<CameraDirection>;
  onPlacePress: (placeId: string) => void;
}

/** Hidden from screen readers, for which the list of the same places is the alternative. */
export function ArLabelLayer({
  places,
  direction,
  onPlacePress,
}: ArLabelLayerProps) {
  const {height} = useWindowDimensions();
  const {formatDistance} = useFormatter();
  const insets = useSafeAreaInsets();
  const focalLength = getFocalLength(height);
  const rowsBottom = Math.round(height * ROWS_BOTTOM_FRACTION);
  const rowCount = Math.max(
    1,
    Math.floor((rowsBottom - insets.top - HEADER_HEIGHT) / LABEL_HEIGHT),
  );
  const labels = useAccumulatedValue(
    useCallback(
      (previous: PlaceLabel<PlaceSummary>[] | null) =>
        layoutLabels(
          places,
          {labelWidth: LABEL_WIDTH, focalLength, rowCount},
          previous ?? [],
        ),
      [places, focalLength, rowCount],
    ),
  );
  const latestBearingsDeg = useMemo(
    () =>
      Object.fromEntries(
        labels.map(({place, bearingDeg}) => [place.id, bearingDeg]),
      ),
    [labels],
  );
  const bearingsDegById = useDerivedValue(() => latestBearingsDeg);
  const horizonStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: projectHorizon(direction.get().pitchDeg, focalLength)},
    ],
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, horizonStyle]}>
      {labels.map(label => (
        <ArLabel
          key={label.place.id}
          place={label.place}
          distanceLabel={formatDistance(label.distanceM)}
          bearingsDegById={bearingsDegById}
          top={rowsBottom - (label.rowIndex + 1) * LABEL_HEIGHT}
          focalLength={focalLength}
          direction={direction}
          onPress={onPlacePress}
        />
      ))}
    </Animated.View>
  );
}
