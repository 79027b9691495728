import {buildOwnReport} from '@townbell/domain/testing/reportBuilders';
import fc from 'fast-check';
import Papa from 'papaparse';
import {expect, it} from 'vitest';

import {buildMunicipalityConfig} from '../../testing/fakes';
import {createReport} from '../../testing/reportRequests';
import {createDeviceClient} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';
import {formatReportsCsv, listAllReports} from './exportReports';

function formatReport(overrides, municipalityOverrides = {}) {
  return formatReportsCsv(
    [{...buildOwnReport(overrides), affectedCount: 1}],
    buildMunicipalityConfig(municipalityOverrides),
  );
}

function exportRow(overrides) {
  return Papa.parse(formatReport(overrides), {header: true, delimiter: ','})
    .data[0];
}

it('starts with a byte order mark', () => {
  expect(formatReport({})).toMatch(/^\uFEFF"referenceNumber"/);
});

it("writes times in the town's time zone", () => {
  expect(exportRow({}).createdAt).toBe('2027-05-12 12:00');
});

it('uses semicolons and decimal commas for a German town', () => {
  expect(formatReport({}, {locale: 'de'})).toContain(';"48,4";"9,2";');
});

it('marks the reference number, so that a spreadsheet does not read it as a date', () => {
  expect(exportRow({referenceNumber: '2027-0001'}).referenceNumber).toBe(
    '#2027-0001',
  );
});

it('keeps a negative coordinate a number', () => {
  expect(exportRow({lon: -3.5}).lon).toBe('-3.5');
});

it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1+1\nsecond line', '-1\n+1'])(
  'escapes the formula %j',
  description => {
    expect(exportRow({description}).description).toBe(`'${description}`);
  },
);

it('round-trips any other text', () => {
  const texts = fc.string({
    unit: fc.constantFrom('"', ',', ';', '\n', '\r\n', 'ü', ' ', '='),
  });

  fc.assert(
    fc.property(texts, text => {
      expect(exportRow({description: `a${text}`}).description).toBe(`a${text}`);
    }),
  );
});

it('lists all reports oldest first, with their affected counts', async () => {
  const server = await createTestServer();
  const [reporter, neighbour] = [
    createDeviceClient(server),
    createDeviceClient(server),
  ];
  const report = await createReport(reporter);
  await createReport(reporter);
  await neighbour.post(`/reports/${report.id}/subscription`);

  expect(await listAllReports(server.context.database)).toMatchObject([
    {id: report.id, affectedCount: 2},
    {affectedCount: 1},
  ]);
});
