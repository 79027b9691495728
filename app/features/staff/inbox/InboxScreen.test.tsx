import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildMunicipality,
  TOWN_CENTER,
} from '@townbell/domain/testing/builders';
import {
  buildInboxPage,
  buildStaffReport,
} from '@townbell/domain/testing/staffBuilders';

import {renderStaffScreen} from '../../../testing/renderStaffScreen';

function renderInbox(reports, routes = {}) {
  return renderStaffScreen('StaffInbox', undefined, {
    'GET /staff/reports': {body: buildInboxPage(reports, {resolved: 4})},
    ...routes,
  });
}

function getLastQuery(server) {
  return server.getRequests('GET /staff/reports').at(-1).query;
}

async function renderMap(reports, {isTruncated = false} = {}) {
  const context = await renderInbox(reports, {
    'GET /staff/reports/map': {body: {items: reports, isTruncated}},
  });
  await context.pressButton('Show on the map');
  fireEvent(await screen.findByTestId('MapView'), 'viewportChange', {
    center: TOWN_CENTER,
    zoom: 15,
    bounds: buildMunicipality().boundingBox,
  });
  return context;
}

it('opens with the open reports and a count for each filter', async () => {
  const {server} = await renderInbox([buildStaffReport()]);

  expect(await screen.findByRole('radio', {name: 'Open · 1'})).toBeChecked();
  expect(screen.getByRole('radio', {name: 'All · 5'})).toBeVisible();
  expect(getLastQuery(server)).toEqual({status: 'open'});
});

it('requests the selected status', async () => {
  const {pressButton, server} = await renderInbox([]);

  await pressButton('Resolved · 4', 'radio');

  expect(getLastQuery(server)).toEqual({status: 'resolved'});
});

it('searches in every status', async () => {
  const {fillField, server} = await renderInbox([]);

  await fillField('Search by number or text', '2027-0142');

  expect(
    await screen.findByText('Nothing found for “2027-0142”'),
  ).toBeVisible();
  expect(getLastQuery(server)).toEqual({search: '2027-0142'});
});

it('shows how many people are affected', async () => {
  await renderInbox([buildStaffReport({affectedCount: 3})]);

  expect(await screen.findByText('3 people affected')).toBeVisible();
});

it('appends the next page at the end of the list', async () => {
  const firstPage = {
    ...buildInboxPage([buildStaffReport({description: 'Newer report'})]),
    nextCursor: 'next',
  };
  const secondPage = buildInboxPage([
    buildStaffReport({description: 'Older report'}),
  ]);
  await renderInbox([], {
    'GET /staff/reports': ({query}) => ({
      body: query.cursor ? secondPage : firstPage,
    }),
  });

  fireEvent(await screen.findByText('Newer report'), 'endReached');

  expect(await screen.findByText('Older report')).toBeVisible();
});

it('lists the reports that share one position on the map', async () => {
  const {pressButton} = await renderMap([
    buildStaffReport({referenceNumber: '2027-0001'}),
    buildStaffReport({referenceNumber: '2027-0002'}),
  ]);

  await pressButton('2 reports');

  expect(screen.getAllByText(/^No\. 2027-000[12]$/)).toHaveLength(2);
});

it('says when the map omits older reports', async () => {
  await renderMap([buildStaffReport()], {isTruncated: true});

  expect(screen.getByText(/shows the newest/)).toBeVisible();
});
