import {expect, it} from 'vitest';

import {findBundleViolations, MAX_BYTECODE_BYTES} from './bundleRules';

const VALID_BUNDLE = {
  bytecodeBytes: MAX_BYTECODE_BYTES,
  modulePaths: [
    'index.js',
    'app/services/device/useNow.ts',
    'node_modules/library/testing/index.js',
    'node_modules/date-fns/locale/de.js',
    'node_modules/date-fns/locale/de/_lib/match.js',
  ],
  assetPaths: [
    'raw/node_modules_expo_vectoricons_fonts_ionicons.ttf',
    'assets/Fonts/Ionicons.ttf',
  ],
};

it('accepts a bundle at the size limit', () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

it('rejects a bundle above the size limit', () => {
  expect(
    findBundleViolations({...VALID_BUNDLE, bytecodeBytes: 6_000_001}),
  ).toEqual(['bytecodeBytes (6000001) must be at most 6000000']);
});

it.each([
  'dev/demo/testLogins.ts',
  'domain/testing/builders.ts',
  'app/App.test.tsx',
  'node_modules/date-fns/locale/de-AT.js',
])('rejects the module %s', modulePath => {
  expect(
    findBundleViolations({...VALID_BUNDLE, modulePaths: [modulePath]}),
  ).toEqual([expect.stringContaining(modulePath)]);
});

it('rejects an icon font other than Ionicons', () => {
  expect(
    findBundleViolations({...VALID_BUNDLE, assetPaths: ['Fonts/Feather.ttf']}),
  ).toEqual([expect.stringContaining('Feather.ttf')]);
});
