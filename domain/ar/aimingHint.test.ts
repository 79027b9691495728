import {expect, it} from 'vitest';

import {getAimingHint} from './aimingHint';

/** About 37° across. */
const VIEW = {width: 400, focalLength: 600};

it.each([
  {bearingsDeg: [5, 180], pitchDeg: 0, expected: null},
  {bearingsDeg: [30, 200], pitchDeg: 0, expected: 'turnRight'},
  {bearingsDeg: [90, 300], pitchDeg: 0, expected: 'turnLeft'},
  {bearingsDeg: [350], pitchDeg: -60, expected: 'holdUpright'},
  {bearingsDeg: [], pitchDeg: -60, expected: null},
])(
  'returns $expected for bearings $bearingsDeg at heading 350° and pitch $pitchDeg°',
  ({bearingsDeg, pitchDeg, expected}) => {
    expect(getAimingHint(bearingsDeg, {headingDeg: 350, pitchDeg}, VIEW)).toBe(
      expected,
    );
  },
);
