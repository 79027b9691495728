import {mkdirSync, readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import type {BundleContents} from './bundleRules';
import {type PhonePlatform, runNodeScript, runTool} from './runTool';

const HERMES_EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMES_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_EXECUTABLES[process.platform] ?? 'linux64-bin/hermesc'}`;

/** Runs the two steps of a native release build: Metro, then the Hermes compiler. */
export function buildBundle(
  platform: PhonePlatform,
  outputDirectory: string,
): BundleContents {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  const assetDirectory = path.join(outputDirectory, 'assets');
  mkdirSync(assetDirectory, {recursive: true});

  runNodeScript('node_modules/expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    ...['--dev', 'false', '--minify', 'false'],
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetDirectory}`,
  ]);
  runTool(HERMES_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  // A source is relative to the project root, after a leading slash.
  const modulePaths = sources.map(source =>
    source.replaceAll(path.sep, '/').replace(/^\//, ''),
  );
  // Guards the rules against a source map whose paths they would not match.
  if (!modulePaths.includes('index.js'))
    throw new Error(`${sourceMapPath} does not list index.js`);

  return {
    bytecodeBytes: statSync(bytecodePath).size,
    modulePaths,
    assetPaths: readdirSync(assetDirectory, {
      recursive: true,
      encoding: 'utf8',
    }),
  };
}
