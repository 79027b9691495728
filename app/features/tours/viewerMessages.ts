import type {Hotspot} from '@townbell/domain/content/tour';
import * as z from 'zod';

export type PanoramaDirection = Pick<Hotspot, 'yaw' | 'pitch'>;

export interface ViewerHotspot extends PanoramaDirection {
  /** Plain text. */
  label: string;
}

/** What the app posts to the page. The view stays as it is while `imageUrl` is unchanged. */
export interface ViewerScene {
  imageUrl: string;
  hotspots: readonly ViewerHotspot[];
  /** Turns the view of a loaded image to this direction. */
  focus?: PanoramaDirection;
}

export type TurnDirection = 'left' | 'right';

/** What the app posts to turn the view by most of its width. */
export interface ViewerTurn {
  turn: TurnDirection;
}

/** What the page posts to the app. */
export const viewerEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ready')}),
  z.object({type: z.enum(['load', 'error']), imageUrl: z.string()}),
  z.object({type: z.literal('hotspotPress'), index: z.int()}),
  z.object({type: z.literal('press'), yaw: z.number(), pitch: z.number()}),
]);
