// Runs after each install. Metro cannot import a file as text, so this writes pannellum's build as string constants,
// which the panorama viewer inlines in its web view. It is plain JavaScript because a server-only install has no tsx.
import {existsSync, readFileSync, writeFileSync} from 'node:fs';

const buildDirectory = new URL(
  '../node_modules/pannellum/build/',
  import.meta.url,
);
const outputFile = new URL(
  '../app/features/tours/pannellum.generated.ts',
  import.meta.url,
);

function createConstant(name, fileName) {
  const source = readFileSync(new URL(fileName, buildDirectory), 'utf8');
  return `export const ${name}: string = ${JSON.stringify(source)};\n`;
}

// A server-only install has no app dependencies.
if (existsSync(buildDirectory)) {
  writeFileSync(
    outputFile,
    createConstant('PANNELLUM_SCRIPT', 'pannellum.js') +
      createConstant('PANNELLUM_STYLES', 'pannellum.css'),
  );
}
