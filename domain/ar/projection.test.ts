import {describe, expect, it} from 'vitest';

import {OFFSCREEN_OFFSET, projectBearing, projectHorizon} from './projection';

const FOCAL_LENGTH = 600;

describe('projectBearing', () => {
  it.each([
    {headingDeg: 90, bearingDeg: 90, expected: 0},
    {headingDeg: 90, bearingDeg: 135, expected: 600},
    {headingDeg: 359, bearingDeg: 1, expected: 20.95},
    {headingDeg: 1, bearingDeg: 359, expected: -20.95},
  ])(
    'returns $expected for bearing $bearingDeg° at heading $headingDeg°',
    ({headingDeg, bearingDeg, expected}) => {
      expect(
        projectBearing(bearingDeg, {headingDeg, pitchDeg: 0}, FOCAL_LENGTH),
      ).toBeCloseTo(expected);
    },
  );

  it('puts a bearing behind the camera off the screen', () => {
    expect(
      projectBearing(180, {headingDeg: 0, pitchDeg: 0}, FOCAL_LENGTH),
    ).toBe(OFFSCREEN_OFFSET);
  });
});

describe('projectHorizon', () => {
  it('lowers the horizon when the pitch increases', () => {
    expect(projectHorizon(45, FOCAL_LENGTH)).toBeCloseTo(600);
  });

  it('puts the horizon off the screen when the camera points at the ground', () => {
    expect(projectHorizon(-90, FOCAL_LENGTH)).toBe(OFFSCREEN_OFFSET);
  });
});
