/** Runs every step of both phone builds that needs no platform SDK, and checks the bundles' contents. */
import {rmSync} from 'node:fs';
import path from 'node:path';

import {buildBundle} from './bundle/buildBundle';
import {findBundleViolations} from './bundle/bundleRules';
import {linkNativeModules} from './bundle/linkNativeModules';

for (const platform of ['android', 'ios'] as const) {
  const outputDirectory = path.resolve('dist/bundle', platform);
  rmSync(outputDirectory, {recursive: true, force: true});

  const bundle = buildBundle(platform, outputDirectory);
  const nativeModules = linkNativeModules(
    platform,
    path.join(outputDirectory, 'codegen'),
  );
  console.log(
    `${platform}: ${(bundle.bytecodeBytes / 1e6).toFixed(2)} MB of bytecode, ` +
      `${bundle.modulePaths.length} modules, ${nativeModules.length} native packages`,
  );

  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
