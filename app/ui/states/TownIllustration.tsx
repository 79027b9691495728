import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {useTheme} from '../../styles/theme';

const SIZE = 176;
const HOUSE_WIDTH = 50;
const STREET_Y = 168;

const SCENERY_COLORS = {
  light: {
    sky: '#FFCDA8',
    haze: '#FFE3C8',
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
      <Rect y={y} width={HOUSE_WIDTH} height={STREET_Y - y} fill={wall} />
      <Path d={`M-2 ${y}l27-18 27 18z`} fill={roof} />
      {[8, 21, 34].map(windowX => (
        <Rect
          key={windowX}
          x={windowX}
          y={(y + 133) / 2}
          width={8}
          height={12}
          rx={2}
          fill={windowColor}
          stroke="#FFFFFF"
          strokeWidth={1.5}
        />
      ))}
      <Rect x={7} y={150} width={23} height={13} rx={1} fill={windowColor} />
      <Rect x={34} y={150} width={10} height={18} rx={1} fill="#6B4232" />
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
        <Circle cx={100} cy={190} r={135} fill={colors.haze} />
        <Circle cx={150} cy={50} r={17} fill={colors.sun} />
        <Path
          d="M32 60a7 7 0 0 1 2-14 10 10 0 0 1 19 1 6.5 6.5 0 0 1 1 13z"
          fill={colors.sun}
          opacity={0.8}
        />
        <Path d="M0 100q35-32 85 0 65-36 115-8v80H0z" fill={colors.hill} />
        <Rect x={86} y={54} width={28} height={80} fill="#F6E7CB" />
        <Rect x={107} y={54} width={7} height={80} fill="#E6D3B0" />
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
        <Rect y={STREET_Y} width={200} height={32} fill={colors.street} />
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
