import {hotspotSchema} from '@townbell/domain/content/tour';
import fc from 'fast-check';

import {getDefaultTargetId, moveHotspot, removeScene} from './sceneEditing';

function buildScene(id: string, targetSceneIds: string[] = []) {
  return {
    id,
    title: '',
    imageUrl: `/media/${id}`,
    hotspots: targetSceneIds.map(targetSceneId => ({
      yaw: 0,
      pitch: 0,
      targetSceneId,
    })),
  };
}

it('removes the hotspots that lead to a removed scene', () => {
  const scenes = [
    buildScene('gate', ['yard', 'keep']),
    buildScene('yard'),
    buildScene('keep'),
  ];

  expect(removeScene(scenes, 'yard')).toEqual([
    buildScene('gate', ['keep']),
    buildScene('keep'),
  ]);
});

it('proposes the next scene that has no hotspot yet', () => {
  const yard = buildScene('yard', ['keep']);

  expect(
    getDefaultTargetId([buildScene('gate'), yard, buildScene('keep')], yard),
  ).toBe('gate');
});

it('keeps a moved hotspot within the valid angles', () => {
  const direction = fc.record({
    yaw: fc.integer({min: -180, max: 180}),
    pitch: fc.integer({min: -90, max: 90}),
  });

  fc.assert(
    fc.property(direction, direction, (start, step) => {
      expect(
        hotspotSchema.safeParse(
          moveHotspot({...start, targetSceneId: 'gate'}, step),
        ).success,
      ).toBe(true);
    }),
    {seed: 1},
  );
});
