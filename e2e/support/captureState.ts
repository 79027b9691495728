import path from 'node:path';

import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

import {PROJECT_DIRECTORY} from '../../dev/expoCli';
import {loadEnvironment} from '../../server/config';
import {setColorScheme} from './colorScheme';
import type {Phone} from './Phone';
import {
  DARK_VARIANT,
  DEFAULT_VARIANT,
  selectVariants,
  type Variant,
} from './variants';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export interface CaptureOptions {
  /** A taller viewport shows the whole of a screen that scrolls. */
  height?: number;
}

/** Switches the running app, so that a scenario runs once for all variants. */
async function applyVariant(
  phone: Phone,
  variant: Variant,
  height = variant.viewport.height,
) {
  const {colorScheme, viewport, languageTag, fontScale} = variant;
  const {settings} = await phone.getState();
  await phone.waitUntilIdle();
  await setColorScheme(phone.page, colorScheme);
  await phone.waitUntilIdle();
  await phone.page.setViewportSize({width: viewport.width, height});
  await phone.updateSettings({
    fontScale,
    ...(languageTag !== settings.languageTag && {languageTag}),
  });
}

/** Writes `screenshots/<variant>/<stateName>.png` for each selected variant. */
export async function writeScreenshots(
  phone: Phone,
  stateName: string,
  {height}: CaptureOptions = {},
) {
  for (const variant of selectVariants(loadEnvironment().VARIANTS)) {
    await applyVariant(phone, variant, height);
    await phone.page.screenshot({
      path: path.join(
        PROJECT_DIRECTORY,
        'screenshots',
        variant.name,
        `${stateName}.png`,
      ),
    });
  }
  await applyVariant(phone, DEFAULT_VARIANT);
}

/** Checks the state against WCAG 2.2 AA, in both colour schemes. */
export async function checkAccessibility(
  phone: Phone,
  stateName: string,
  {height}: CaptureOptions = {},
) {
  for (const variant of [DARK_VARIANT, DEFAULT_VARIANT]) {
    await applyVariant(phone, variant, height);
    const {violations} = await new AxeBuilder({page: phone.page})
      .setLegacyMode()
      .withTags(WCAG_TAGS)
      // A phone's scroll views need no keyboard focus, and markers overlap where their places do.
      .disableRules('scrollable-region-focusable')
      .exclude('.leaflet-marker-pane')
      .exclude('.system-bars')
      .exclude('iframe')
      .analyze();
    const findings = violations.flatMap(({id, nodes}) =>
      nodes.map(
        node =>
          `${id}: ${node.failureSummary ?? ''}\n${node.html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
    );
    expect
      .soft(findings, `Accessibility of ${stateName} in ${variant.name}`)
      .toEqual([]);
  }
  if (height) await applyVariant(phone, DEFAULT_VARIANT);
}
