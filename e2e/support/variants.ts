export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: {width: number; height: number};
  languageTag: string;
  fontScale: number;
}

const LARGE_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 320, height: 640};

function createVariant(
  colorScheme: Variant['colorScheme'],
  viewport: Variant['viewport'],
  languageTag: string,
): Variant {
  const name = `${colorScheme}-${viewport.width}-${languageTag.slice(0, 2)}`;
  return {name, colorScheme, viewport, languageTag, fontScale: 1};
}

export const DEFAULT_VARIANT = createVariant('light', LARGE_VIEWPORT, 'en-GB');
export const DARK_VARIANT = createVariant('dark', LARGE_VIEWPORT, 'en-GB');

const VARIANTS: Variant[] = [
  ...['en-GB', 'de-DE'].flatMap(languageTag =>
    [LARGE_VIEWPORT, SMALL_VIEWPORT].flatMap(viewport => [
      createVariant('light', viewport, languageTag),
      createVariant('dark', viewport, languageTag),
    ]),
  ),
  {
    ...createVariant('light', LARGE_VIEWPORT, 'de-DE'),
    name: 'large-text',
    fontScale: 2,
  },
];

/** Returns the variants that the comma-separated `names` list, or all of them. */
export function selectVariants(names: string | undefined): Variant[] {
  if (!names) return VARIANTS;
  return names.split(',').map(name => {
    const variant = VARIANTS.find(candidate => candidate.name === name);
    if (variant) return variant;
    throw new Error(
      `VARIANTS contains "${name}", which is not one of ${VARIANTS.map(known => known.name).join(', ')}`,
    );
  });
}
