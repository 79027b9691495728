export const MAX_BYTECODE_BYTES = 6_000_000;

const ICON_FONT_NAME = 'Ionicons.ttf';
const DEVELOPMENT_MODULE =
  /^(dev|e2e|benchmarks|scripts|server)\/|(^|\/)testing\/|\.(test|spec)\.[jt]sx?$/;
/** date-fns itself imports en-US, as its default. */
const UNUSED_DATE_LOCALE = /\/date-fns\/locale\/(?!de\.|en-GB\.|en-US\.)[^/]+$/;

export interface BundleContents {
  bytecodeBytes: number;
  /** Relative to the project root. */
  modulePaths: string[];
  assetPaths: string[];
}

/** Returns one message for each reason why the bundle must not be released. */
export function findBundleViolations({
  bytecodeBytes,
  modulePaths,
  assetPaths,
}: BundleContents): string[] {
  const developmentModules = modulePaths.filter(
    modulePath =>
      !modulePath.includes('node_modules/') &&
      DEVELOPMENT_MODULE.test(modulePath),
  );
  // Android's resource names are lower case.
  const unusedFonts = assetPaths.filter(
    assetPath =>
      assetPath.endsWith('.ttf') &&
      !assetPath.toLowerCase().endsWith(ICON_FONT_NAME.toLowerCase()),
  );

  return [
    ...(bytecodeBytes > MAX_BYTECODE_BYTES
      ? [
          `bytecodeBytes (${bytecodeBytes}) must be at most ${MAX_BYTECODE_BYTES}`,
        ]
      : []),
    ...developmentModules.map(
      modulePath => `The module ${modulePath} is for development only`,
    ),
    ...modulePaths
      .filter(modulePath => UNUSED_DATE_LOCALE.test(modulePath))
      .map(
        modulePath =>
          `The locale ${modulePath} is unused; import each locale from 'date-fns/locale/<code>'`,
      ),
    ...unusedFonts.map(
      assetPath =>
        `The font ${assetPath} is unused; import icons from '@expo/vector-icons/Ionicons'`,
    ),
  ];
}
