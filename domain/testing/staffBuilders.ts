import type {Business} from '../businesses/business';
import type {InboxPage, StaffReport} from '../reports/staffReport';
import type {StaffAccount} from '../staff/staffAccount';
import {TEST_NOW} from './builders';
import {buildOwnReport} from './reportBuilders';

export function buildStaffAccount(
  overrides: Partial<StaffAccount> = {},
): StaffAccount {
  return {
    id: 'account-1',
    role: 'staff',
    displayName: 'Clerk',
    email: 'clerk@town.example',
    ...overrides,
  };
}

export function buildStaffReport(
  overrides: Partial<StaffReport> = {},
): StaffReport {
  const report = buildOwnReport();
  const history = report.history.map(entry => ({...entry, authorName: null}));
  return {...report, history, affectedCount: 1, ...overrides};
}

export function buildInboxPage(
  items: StaffReport[] = [],
  counts: Partial<InboxPage['counts']> = {},
): InboxPage {
  return {
    items,
    nextCursor: null,
    counts: {
      submitted: items.length,
      received: 0,
      in_progress: 0,
      resolved: 0,
      rejected: 0,
      ...counts,
    },
  };
}

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: 'business-1',
    name: 'Bakery',
    placeIds: [],
    places: [],
    isSuspended: false,
    updatedAt: TEST_NOW.toISOString(),
    ...overrides,
  };
}
