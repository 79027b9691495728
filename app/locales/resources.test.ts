import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {de, en} from './resources';

const APP_DIRECTORY = join(__dirname, '..');

function flattenMessages(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function getVariablesByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      new Set(text.match(/(?<={{)\w+/g)),
    ]),
  );
}

function readAppSource() {
  return readdirSync(APP_DIRECTORY, {recursive: true, encoding: 'utf8'})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => readFileSync(join(APP_DIRECTORY, path), 'utf8'))
    .join('\n');
}

/** Returns a pattern for each literal that can be a key. A `${…}` in a template literal matches one segment. */
function getKeyPatterns(source: string) {
  const namespaces = Object.keys(en).join('|');
  const keyLiteral = new RegExp(
    `(?<=['"\`])(${namespaces})\\.([\\w.]|\\$\\{[^}]+\\})+(?=['"\`])`,
    'g',
  );
  return [...new Set(source.match(keyLiteral))].map(literal => {
    const pattern = literal
      .replace(/\$\{[^}]+\}/g, '\\w+')
      .replaceAll('.', '\\.');
    return new RegExp(`^${pattern}(_zero|_one|_other)?$`);
  });
}

it('has the same keys in English and German', () => {
  const [englishKeys, germanKeys] = [en, de].map(messages =>
    flattenMessages(messages)
      .map(([key]) => key)
      .sort(),
  );

  expect(germanKeys).toEqual(englishKeys);
});

it('interpolates the same variables in English and German', () => {
  expect(getVariablesByKey(de)).toEqual(getVariablesByKey(en));
});

it('has no key that the app does not use', () => {
  const keyPatterns = getKeyPatterns(readAppSource());

  const unusedKeys = flattenMessages(en)
    .map(([key]) => key)
    .filter(key => !keyPatterns.some(pattern => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
