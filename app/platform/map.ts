import type {BoundingBox} from '@townbell/domain/geo/boundingBox';
import type {Coordinates} from '@townbell/domain/geo/coordinates';
import type {Ref} from 'react';
import type {ImageRequireSource} from 'react-native';

export interface MapTileLayer {
  /** Contains `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  /** A file store directory. The map reads and writes `<cacheDirectory>/<z>/<x>/<y>`. */
  cacheDirectory: string;
  maxZoom: number;
  /** The side of a tile's image, from which the map cuts the parts that it enlarges. Defaults to 256. */
  tileSizePx?: number;
  /** Shows only cached tiles, and grey elsewhere. */
  isOffline: boolean;
}

export interface MarkerIcon {
  /** A bundled image, drawn at `width` × `height` points. */
  source: ImageRequireSource;
  width: number;
  height: number;
  /** The part of the image that lies on the coordinates. */
  anchor: 'center' | 'bottom';
}

export interface MapMarker extends Coordinates {
  id: string;
  icon: MarkerIcon;
  accessibilityLabel: string;
  zIndex?: number;
}

export interface MapPolyline {
  id: string;
  points: Coordinates[];
  color: string;
  width: number;
}

/** `zoom` is the fractional XYZ level at which one tile is 256 points wide. */
export type MapCamera =
  {center: Coordinates; zoom: number} | {bounds: BoundingBox};

export interface MapViewport {
  center: Coordinates;
  zoom: number;
  bounds: BoundingBox;
}

export interface MapHandle {
  moveCamera(camera: MapCamera, options: {isAnimated: boolean}): void;
}

/** The map fills its parent. North is always up. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialCamera: MapCamera;
  tileLayer: MapTileLayer;
  /** Shown where no tile is available. */
  backgroundColor: string;
  markers: readonly MapMarker[];
  /** Drawn in array order, below the markers. */
  polylines?: readonly MapPolyline[];
  /** False for a preview, which ignores gestures. */
  isInteractive: boolean;
  /** Called after the first layout and at the end of each movement. */
  onViewportChange?: (viewport: MapViewport) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Not called for a press on a marker. */
  onPress?: (coordinates: Coordinates) => void;
}
