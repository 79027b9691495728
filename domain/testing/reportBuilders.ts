import type {OwnReport} from '../reports/report';
import type {ReportInput} from '../reports/reportInput';
import {TEST_NOW, TOWN_CENTER} from './builders';

let uuidCount = 0;

export function buildUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

export function buildReportInput(
  overrides: Partial<ReportInput> = {},
): ReportInput {
  return {
    ...TOWN_CENTER,
    localId: buildUuid(),
    deviceId: buildUuid(),
    category: 'street_lighting',
    description: 'The lamp at the bus stop is out.',
    contactName: null,
    contactEmail: null,
    ...overrides,
  };
}

export function buildOwnReport(overrides: Partial<OwnReport> = {}): OwnReport {
  const createdAt = TEST_NOW.toISOString();
  return {
    ...buildReportInput(),
    id: buildUuid(),
    relation: 'reporter',
    referenceNumber: '2027-0142',
    status: 'submitted',
    photoUrls: [],
    staffReply: null,
    history: [{id: 1, type: 'status', status: 'submitted', createdAt}],
    erasedAt: null,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}
