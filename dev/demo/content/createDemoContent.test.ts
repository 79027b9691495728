import {getDistanceM} from '@townbell/domain/geo/coordinates';
import {TEST_NOW} from '@townbell/domain/testing/builders';
import {describe, expect, it} from 'vitest';

import {createDemoContent} from './createDemoContent';

function createContent(now = TEST_NOW) {
  return createDemoContent({now, getImageUrl: name => `/media/${name}`});
}

describe('createDemoContent', () => {
  it.each(['2027-03-27T23:30Z', '2027-10-30T22:30Z', '2027-12-31T22:59Z'])(
    'satisfies the input schemas at %s',
    now => {
      expect(() => createContent(new Date(now))).not.toThrow();
    },
  );

  it('refers only to items that exist', () => {
    const content = createContent();
    const links = [
      ...content.news.flatMap(item => item.links),
      ...content.event.map(event => ({
        targetType: 'place' as const,
        targetId: event.placeId,
      })),
      ...content.place.map(place => ({
        targetType: 'tour' as const,
        targetId: place.panoramaTourId,
      })),
    ];

    const brokenLinks = links.filter(
      ({targetType, targetId}) =>
        targetId !== null &&
        !content[targetType].some(item => item.id === targetId),
    );

    expect(brokenLinks).toEqual([]);
  });

  it('joins the legs of each route without a gap', () => {
    const routesWithGaps = createContent().route.filter(({geometry}) => {
      const points = geometry.map(([lat, lon]) => ({lat, lon}));
      return points
        .slice(1)
        .some((point, index) => getDistanceM(points[index]!, point) > 30);
    });

    expect(routesWithGaps.map(route => route.id)).toEqual([]);
  });
});
