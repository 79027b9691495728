import * as z from 'zod';

import {addFieldIssue} from '../validation/fieldErrors';
import {createTextSchema, idSchema, mediaUrlSchema} from '../validation/fields';
import {contentRecordShape} from './contentRecord';

export const MAX_SCENE_COUNT = 30;
export const MAX_HOTSPOT_COUNT = 12;

/** Angles are in degrees. Yaw 0 is the horizontal centre of the image. */
export const hotspotSchema = z.object({
  yaw: z.number().min(-180).max(180),
  pitch: z.number().min(-90).max(90),
  targetSceneId: idSchema,
});

const sceneSchema = z.object({
  id: idSchema,
  title: createTextSchema(0, 100).default(''),
  imageUrl: mediaUrlSchema,
  hotspots: z.array(hotspotSchema).max(MAX_HOTSPOT_COUNT).default([]),
});

function validateSceneReferences(
  {scenes}: {scenes: Scene[]},
  context: z.RefinementCtx,
): void {
  const sceneIds = scenes.map(scene => scene.id);
  scenes.forEach((scene, sceneIndex) => {
    if (sceneIds.indexOf(scene.id) !== sceneIndex) {
      addFieldIssue(
        context,
        ['scenes', sceneIndex, 'id'],
        {code: 'already_exists'},
        `scene id (${scene.id}) must be unique`,
      );
    }
    scene.hotspots.forEach(({targetSceneId}, hotspotIndex) => {
      if (sceneIds.includes(targetSceneId)) return;
      addFieldIssue(
        context,
        ['scenes', sceneIndex, 'hotspots', hotspotIndex, 'targetSceneId'],
        {code: 'not_found'},
        `targetSceneId (${targetSceneId}) must be the id of a scene of this tour`,
      );
    });
  });
}

export const tourInputSchema = z
  .object({
    name: createTextSchema(1, 200),
    scenes: z.array(sceneSchema).min(1).max(MAX_SCENE_COUNT),
  })
  .superRefine(validateSceneReferences);

export const tourSchema = z.object({
  ...tourInputSchema.shape,
  ...contentRecordShape,
});

export type Hotspot = z.output<typeof hotspotSchema>;
export type Scene = z.output<typeof sceneSchema>;
export type TourInput = z.output<typeof tourInputSchema>;
export type PanoramaTour = z.output<typeof tourSchema>;
