import {
  DRAWING_SIZE,
  getRouteOutline,
} from '@townbell/domain/routes/routeDrawing';
import {
  createRouteLine,
  type RouteGeometry,
} from '@townbell/domain/routes/routeLine';
import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../../styles/theme';

const MARGIN = 20;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${DRAWING_SIZE + 2 * MARGIN} ${DRAWING_SIZE + 2 * MARGIN}`;

/** Decorative: the shape of the route, with a dot at its start. */
export function RouteThumbnail({
  route,
  size = 96,
}: {
  route: RouteGeometry;
  size?: number;
}) {
  const {colors, radius} = useTheme();
  const {path, start} = useMemo(
    () => getRouteOutline(createRouteLine(route)),
    [route],
  );

  return (
    <View
      aria-hidden
      style={{
        borderRadius: radius.image,
        backgroundColor: colors.primaryContainer,
      }}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path
          d={path}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {start && (
          <Circle
            cx={start.x}
            cy={start.y}
            r={7.5}
            fill={colors.text}
            stroke={colors.primaryContainer}
            strokeWidth={3}
          />
        )}
      </Svg>
    </View>
  );
}
