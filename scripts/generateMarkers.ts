// Renders the map's marker images. Android redraws marker views every 40 ms, so markers are bitmaps.
import {mkdir, rm} from 'node:fs/promises';

import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import {PLACE_CATEGORIES} from '@townbell/domain/content/place';
import sharp, {type CreateText} from 'sharp';

import {lightCategoryTints, lightColors} from '../app/styles/colors';
import {
  CLUSTER_THRESHOLDS,
  MARKER_SIZE,
  SELECTED_MARKER_SIZE,
} from '../app/ui/map/markerMetrics';
import {PLACE_CATEGORY_ICONS} from '../app/ui/placeCategoryIcons';

const OUTPUT_DIRECTORY = 'app/ui/map/markers';
const ICON_FONT_FILE =
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
const SCALES = [1, 2, 3];
const POINTS_PER_INCH = 72;
const POSITION_COLOR = '#2563EB';
const SHADOW_FILTER =
  '<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%"><feDropShadow dx="0" dy="1" stdDeviation="1.4" flood-opacity="0.35"/></filter>';

interface MarkerDesign {
  name: string;
  size: number;
  /** SVG elements, with the origin at the centre of the image. */
  shapes: string;
  label?: CreateText;
}

function createDisc(radius: number, color: string): string {
  return `<circle r="${radius}" fill="${color}" stroke="#fff" stroke-width="2.5" filter="url(#shadow)"/>`;
}

function createHalo(radius: number, color: string): string {
  return `<circle r="${radius}" fill="${color}" opacity="0.22"/>`;
}

function createGlyphLabel(
  glyph: keyof typeof glyphMap,
  fontSize: number,
): CreateText {
  return {
    text: String.fromCodePoint(glyphMap[glyph]),
    font: `Ionicons ${fontSize}`,
    fontfile: ICON_FONT_FILE,
  };
}

function createGlyphMarker(
  name: string,
  color: string,
  glyph: keyof typeof glyphMap,
): MarkerDesign {
  return {
    name,
    size: MARKER_SIZE,
    shapes: createDisc(16, color),
    label: createGlyphLabel(glyph, 17),
  };
}

const placeMarkers = PLACE_CATEGORIES.flatMap(category => {
  const color = lightCategoryTints[category].foreground;
  const glyph = PLACE_CATEGORY_ICONS[category];
  return [
    createGlyphMarker(category, color, glyph),
    {
      name: `${category}_selected`,
      size: SELECTED_MARKER_SIZE,
      shapes: createHalo(31, color) + createDisc(21, color),
      label: createGlyphLabel(glyph, 23),
    },
  ];
});

const clusterMarkers = CLUSTER_THRESHOLDS.map(count => ({
  name: `cluster_${count}`,
  size: MARKER_SIZE,
  shapes: createDisc(count < 10 ? 17 : 19.5, lightColors.text),
  label: {
    text: count < 10 ? `${count}` : `${count}+`,
    font: `Inter,sans Bold ${count < 100 ? 14 : 11.5}`,
  },
}));

const designs: MarkerDesign[] = [
  ...placeMarkers,
  ...clusterMarkers,
  createGlyphMarker('route_start', lightColors.text, 'flag'),
  createGlyphMarker('route_end', lightColors.text, 'checkmark-done'),
  createGlyphMarker('report_new', lightColors.primary, 'alert'),
  createGlyphMarker('report_in_progress', lightColors.info, 'hammer'),
  createGlyphMarker('report_resolved', lightColors.success, 'checkmark'),
  createGlyphMarker('report_rejected', lightColors.neutral, 'close'),
  {
    name: 'position',
    size: MARKER_SIZE,
    shapes: createHalo(23, POSITION_COLOR) + createDisc(8.5, POSITION_COLOR),
  },
  {
    name: 'pin',
    size: MARKER_SIZE,
    shapes: `<path d="M0 22C-5 14-14 4-14-5A14 14 0 0 1 14-5C14 4 5 14 0 22Z" fill="${lightColors.primary}" stroke="#fff" stroke-width="2.5" stroke-linejoin="round" filter="url(#shadow)"/><circle cy="-5" r="5" fill="#fff"/>`,
  },
];

async function renderMarker(
  {name, size, shapes, label}: MarkerDesign,
  scale: number,
): Promise<void> {
  const viewBox = [-size / 2, -size / 2, size, size].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size * scale}" height="${size * scale}" viewBox="${viewBox}">${SHADOW_FILTER}${shapes}</svg>`;
  const image = sharp(Buffer.from(svg));
  if (label) {
    const text = `<span foreground="white">${label.text}</span>`;
    image.composite([
      {
        input: {
          text: {...label, text, rgba: true, dpi: POINTS_PER_INCH * scale},
        },
      },
    ]);
  }
  const suffix = scale === 1 ? '' : `@${scale}x`;
  await image
    .png({compressionLevel: 9})
    .toFile(`${OUTPUT_DIRECTORY}/${name}${suffix}.png`);
}

async function generateMarkers(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const design of designs) {
    for (const scale of SCALES) await renderMarker(design, scale);
  }
}

void generateMarkers();
