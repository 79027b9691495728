import type {Scene} from '@townbell/domain/content/tour';
import type {TFunction} from 'i18next';

import type {ViewerHotspot} from './viewerMessages';

type TitledScene = Pick<Scene, 'id' | 'title'>;

/** Returns the scene's title, or its number when it has none. */
export function getSceneLabel(
  scenes: readonly TitledScene[],
  sceneId: string,
  t: TFunction,
): string {
  const index = scenes.findIndex(scene => scene.id === sceneId);
  return scenes[index]?.title || t('tours.untitledScene', {number: index + 1});
}

/** Labels each hotspot with its target scene. */
export function getViewerHotspots(
  scenes: readonly TitledScene[],
  {hotspots}: Pick<Scene, 'hotspots'>,
  t: TFunction,
): ViewerHotspot[] {
  return hotspots.map(({yaw, pitch, targetSceneId}) => ({
    yaw,
    pitch,
    label: getSceneLabel(scenes, targetSceneId, t),
  }));
}
