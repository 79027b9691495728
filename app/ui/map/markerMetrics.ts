/** In points. The images have a transparent margin, so that they are a full touch target. */
export const MARKER_SIZE = 48;
export const SELECTED_MARKER_SIZE = 64;

/** A cluster's image shows the largest of these counts that the cluster reaches. */
export const CLUSTER_THRESHOLDS = [
  2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 500,
] as const;
