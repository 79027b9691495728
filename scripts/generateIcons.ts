/** Generates the launcher icons, the notification icon and the splash screen from the logo. */
import {execFileSync} from 'node:child_process';
import {mkdir, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import sharp, {type Sharp} from 'sharp';

/** A square SVG, white on a transparent background. */
const LOGO_PATH = 'app/assets/logo.svg';
const BACKGROUND_COLOR = '#FF7F50';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const TRANSPARENT = '#00000000';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

interface IconLayout {
  sizePx: number;
  /** The logo's share of the icon's width. */
  logoRatio: number;
  background: string;
}

async function renderIcon({
  sizePx,
  logoRatio,
  background,
}: IconLayout): Promise<Sharp> {
  const logoSizePx = 2 * Math.round((sizePx * logoRatio) / 2);
  const logo = await sharp(LOGO_PATH).resize(logoSizePx).png().toBuffer();
  return sharp({
    create: {width: sizePx, height: sizePx, channels: 4, background},
  }).composite([{input: logo}]);
}

async function writePng(outputPath: string, icon: Sharp): Promise<void> {
  await mkdir(path.dirname(outputPath), {recursive: true});
  await icon.png({compressionLevel: 9}).toFile(outputPath);
}

async function writeAndroidIcons(): Promise<void> {
  const icons = [
    // Android 7 has no adaptive icons.
    {
      type: 'mipmap',
      name: 'ic_launcher',
      sizeDp: 48,
      logoRatio: 0.66,
      background: BACKGROUND_COLOR,
    },
    // A launcher's mask can hide everything outside the central 66 dp circle.
    {
      type: 'mipmap',
      name: 'ic_launcher_foreground',
      sizeDp: 108,
      logoRatio: 0.43,
      background: TRANSPARENT,
    },
    {
      type: 'drawable',
      name: 'ic_notification',
      sizeDp: 24,
      logoRatio: 1,
      background: TRANSPARENT,
    },
  ];
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const {type, name, sizeDp, ...layout} of icons) {
      await writePng(
        `android/app/src/main/res/${type}-${density}/${name}.png`,
        await renderIcon({sizePx: sizeDp * scale, ...layout}),
      );
    }
  }
}

async function writeIosIcon(): Promise<void> {
  const icon = await renderIcon({
    sizePx: 1024,
    logoRatio: 0.66,
    background: BACKGROUND_COLOR,
  });
  // The App Store rejects an icon with an alpha channel.
  await writePng(
    'ios/Townbell/Images.xcassets/AppIcon.appiconset/icon.png',
    icon.removeAlpha(),
  );
}

/** Also writes the colour `bootsplash_background`, which is the background of the adaptive icon. */
async function writeSplashScreen(): Promise<void> {
  const unusedAssetDirectory = await mkdtemp(path.join(tmpdir(), 'splash-'));
  const manifest = await readFile(MANIFEST_PATH);
  execFileSync(
    'npx',
    [
      'react-native-bootsplash',
      'generate',
      LOGO_PATH,
      '--platforms=android,ios',
      `--background=${BACKGROUND_COLOR}`,
      '--logo-width=120',
      `--assets-output=${unusedAssetDirectory}`,
    ],
    {stdio: 'inherit'},
  );
  // The generator drops the manifest's comments, and the manifest already names the splash theme.
  await writeFile(MANIFEST_PATH, manifest);
  await rm(unusedAssetDirectory, {recursive: true});
}

void Promise.all([writeAndroidIcons(), writeIosIcon(), writeSplashScreen()]);
