import {describe, expect, it} from 'vitest';

import {RADIANS_PER_DEGREE} from '../geo/coordinates';
import {getCameraDirection, getCameraVector} from './cameraDirection';

function buildVector(alphaDeg, betaDeg, gammaDeg) {
  const [alpha, beta, gamma] = [alphaDeg, betaDeg, gammaDeg].map(
    angle => angle * RADIANS_PER_DEGREE,
  );
  return getCameraVector({alpha, beta, gamma});
}

describe('getCameraDirection', () => {
  it.each([-20, 0, 20])(
    'returns heading 90° when facing east at a pitch of %d°',
    pitchDeg => {
      expect(getCameraDirection(buildVector(-90, 90 + pitchDeg, 0), 0)).toEqual(
        {
          headingDeg: expect.closeTo(90),
          pitchDeg: expect.closeTo(pitchDeg),
        },
      );
    },
  );

  it('returns the same heading when an upright phone reports it through gamma', () => {
    expect(
      getCameraDirection(buildVector(-30, 90, -60), 0).headingDeg,
    ).toBeCloseTo(90);
  });

  it('adds the magnetic declination', () => {
    expect(
      getCameraDirection(buildVector(2, 90, 0), 3.5).headingDeg,
    ).toBeCloseTo(1.5);
  });
});
