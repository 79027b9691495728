import {cp, rm} from 'node:fs/promises';

import {build} from 'esbuild';

import packageJson from './package.json' with {type: 'json'};

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
await build({
  entryPoints: {
    main: 'main.ts',
    importParser: 'modules/imports/parsing/importParser.ts',
  },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Node cannot load the domain's TypeScript source, so it is bundled. Every other package stays in node_modules.
  external: Object.keys(packageJson.dependencies).filter(
    name => name !== '@townbell/domain',
  ),
  tsconfig: 'tsconfig.runtime.json',
  logLevel: 'info',
});
// migrateDatabase reads this directory beside its own module, which is now the bundle.
await cp('database/migrations', `${OUTPUT_DIRECTORY}/migrations`, {
  recursive: true,
});
