import type {Hotspot, Scene} from '@townbell/domain/content/tour';

import type {PanoramaDirection} from '../../tours/viewerMessages';

/** Also removes the hotspots that lead to the scene. */
export function removeScene(
  scenes: readonly Scene[],
  sceneId: string,
): Scene[] {
  return scenes
    .filter(scene => scene.id !== sceneId)
    .map(scene => ({
      ...scene,
      hotspots: scene.hotspots.filter(
        hotspot => hotspot.targetSceneId !== sceneId,
      ),
    }));
}

export function moveSceneUp(scenes: readonly Scene[], index: number): Scene[] {
  const movedScenes = [...scenes];
  movedScenes.splice(
    Math.max(index - 1, 0),
    0,
    ...movedScenes.splice(index, 1),
  );
  return movedScenes;
}

/** Proposes the first scene after `scene`, in cyclic order, that none of its hotspots leads to yet. */
export function getDefaultTargetId(
  scenes: readonly Scene[],
  scene: Scene,
): string {
  const index = scenes.findIndex(({id}) => id === scene.id);
  const otherIds = [...scenes.slice(index + 1), ...scenes.slice(0, index)].map(
    ({id}) => id,
  );
  return (
    otherIds.find(
      id => !scene.hotspots.some(hotspot => hotspot.targetSceneId === id),
    ) ??
    otherIds[0] ??
    scene.id
  );
}

/** Turns `hotspot` by `step`. The yaw wraps around and the pitch stops at the poles. */
export function moveHotspot(
  hotspot: Hotspot,
  step: PanoramaDirection,
): Hotspot {
  return {
    ...hotspot,
    yaw: ((hotspot.yaw + step.yaw + 540) % 360) - 180,
    pitch: Math.min(Math.max(hotspot.pitch + step.pitch, -90), 90),
  };
}
