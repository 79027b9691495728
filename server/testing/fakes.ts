import {buildMunicipality, TEST_NOW} from '@townbell/domain/testing/builders';
import type {Clock} from '@townbell/domain/time/clock';
import sharp from 'sharp';

import type {Mailer, Mail} from '../modules/mail/mailer';
import type {MunicipalityConfig} from '../municipalityConfig';

export class FakeClock implements Clock {
  constructor(private now = TEST_NOW) {}

  getNow(): Date {
    return this.now;
  }

  setNow(now: Date | string): void {
    this.now = new Date(now);
  }

  advanceBy(durationMs: number): void {
    this.now = new Date(this.now.getTime() + durationMs);
  }
}

export class RecordingMailer implements Mailer {
  readonly messages: Mail[] = [];

  send(message: Mail): Promise<void> {
    this.messages.push(message);
    return Promise.resolve();
  }
}

export function buildMunicipalityConfig(
  overrides: Partial<MunicipalityConfig> = {},
): MunicipalityConfig {
  const municipality = buildMunicipality();
  const {standard, satellite} = municipality.tileSources;
  return {
    ...municipality,
    countryCode: 'de',
    regionName: 'Baden-Württemberg',
    reportNotificationEmail: 'reports@town.example',
    eventFeeds: [],
    tileSources: {
      standard: {
        ...standard,
        urlTemplate: 'https://tiles.invalid/standard/{z}/{x}/{y}.png',
      },
      satellite: {
        ...satellite,
        urlTemplate: 'https://tiles.invalid/satellite/{z}/{x}/{y}.png',
      },
    },
    ...overrides,
  };
}

export function buildJpeg({
  width = 64,
  height = 32,
  color = 'teal',
} = {}): Promise<Buffer> {
  return sharp({create: {width, height, channels: 3, background: color}})
    .jpeg()
    .toBuffer();
}
