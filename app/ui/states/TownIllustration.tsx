import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {useTheme} from '../../styles/theme';

const SIZE = 176;
const HOUSE_WIDTH = 50;
const STREET_Y = 168;

const SCENERY_COLORS = {
  light: {
    sky: '#FFC39A',
    haze: '#FFD5B3',
    sun: '#FFF6DC',
    hill: '#A5C4B2',
    window: '#4A6B80',
    street: '#DDD0BE',
  },
  dark: {
    sky: '#2B3150',
    haze: '#474468',
    sun: '#F3EBCB',
    hill: '#3E5C55',
    window: '#FFC85C',
    street: '#4A4540',
  },
};

const HOUSES = [
  {x: 0, y: 112, wall: '#F2C4B8', roof: '#7A4A3A', awning: '#33538A'},
  {x: 50, y: 104, wall: '#A9C6C0', roof: '#B5573C', awning: '#C2410C'},
  {x: 100, y: 116, wall: '#F6D9A0', roof: '#B5573C', awning: '#33538A'},
  {x: 150, y: 108, wall: '#C9B8DA', roof: '#55535F', awning: '#C2410C'},
];

function getRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function House({
  x,
  y,
  wall,
  roof,
  awning,
  windowColor,
}: (typeof HOUSES)[number] & {windowColor: string}) {
  return (
    <G transform={`translate(${x} 0)`}>
      <Path d={getRectanglePath(0, y, HOUSE_WIDTH, STREET_Y - y)} fill={wall} />
      <Path d={`M-2 ${y}l27-18 27 18z`} fill={roof} />
      {[8, 21, 34].map(windowX => (
        <Path
          key={windowX}
          d={getRectanglePath(windowX, (y + 133) / 2, 8, 12)}
          strokeLinejoin="round"
          fill={windowColor}
          stroke="#FFFFFF"
          strokeWidth={1.5}
        />
      ))}
      <Path d={getRectanglePath(7, 150, 23, 13)} fill={windowColor} />
      <Path d={getRectanglePath(34, 150, 10, 18)} fill="#6B4232" />
      <Path d="M4 148h42" stroke="#FFFFFF" strokeWidth={8} />
      <Path
        d="M4 148h42"
        stroke={awning}
        strokeWidth={8}
        strokeDasharray="6 6"
      />
    </G>
  );
}

/** The town by day, and by night in the dark theme. */
export function TownIllustration() {
  const colors = SCENERY_COLORS[useTheme().scheme];

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 200 200">
        <Rect width={200} height={200} fill={colors.sky} />
        <Circle cx={100} cy={260} r={182} fill={colors.haze} />
        <Circle cx={150} cy={50} r={17} fill={colors.sun} />
        <Path
          d="M32 60a7 7 0 0 1 2-14 10 10 0 0 1 19 1 6.5 6.5 0 0 1 1 13z"
          fill={colors.sun}
          opacity={0.8}
        />
        <Path d="M0 100q35-32 85 0 65-36 115-8v80H0z" fill={colors.hill} />
        <Path d={getRectanglePath(86, 54, 28, 80)} fill="#FFF7E6" />
        <Path d={getRectanglePath(107, 54, 7, 80)} fill="#E6D3B0" />
        <Path d="M82 55l18-38 18 38z" fill="#4F8576" />
        <Circle
          cx={100}
          cy={73}
          r={9}
          fill="#FFFFFF"
          stroke="#7A4A3A"
          strokeWidth={2}
        />
        <Path
          d="M100 67v6h5"
          fill="none"
          stroke="#222222"
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        {HOUSES.map(house => (
          <House key={house.x} {...house} windowColor={colors.window} />
        ))}
        <Path d={getRectanglePath(0, STREET_Y, 200, 32)} fill={colors.street} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    overflow: 'hidden',
  },
});
