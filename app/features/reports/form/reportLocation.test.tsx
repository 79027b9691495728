import {screen} from '@testing-library/react-native';
import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {
  buildMunicipality,
  buildPlace,
  TOWN_CENTER,
} from '@townbell/domain/testing/builders';
import {buildOwnReport} from '@townbell/domain/testing/reportBuilders';

import {buildErrorResponse} from '../../../testing/stubServer';
import {writeReports} from '../data/reportQueries';
import {DESCRIPTION, renderReportForm} from '../testing/renderReportForm';
import {
  buildSentReport,
  buildSubscribedReport,
  getListedStates,
} from '../testing/reportFixtures';

function getPositionNorthOfBox(northM: number) {
  return offsetCoordinates(
    {...TOWN_CENTER, lat: buildMunicipality().boundingBox.north},
    {northM},
  );
}

function renderFormNearReport(report = buildSubscribedReport(), options = {}) {
  return renderReportForm({
    ...options,
    setUp({server, services}) {
      server.stubRoute('GET /reports/nearby', {
        body: {items: [report], nextCursor: null},
      });
      server.stubRoute('POST /reports/:id/subscription', {body: report});
      if (report.relation === 'reporter')
        writeReports(services, {saved: [buildSentReport(report)]});
    },
  });
}

describe('location rule', () => {
  it('sends a report 1.9 km outside the bounding box', async () => {
    const {services, fillForm, pressButton} = await renderReportForm({
      position: getPositionNorthOfBox(1900),
    });
    await fillForm();

    await pressButton('Send report');

    expect(getListedStates(services)).toEqual(['sent']);
  });

  it('refuses a report 2.1 km outside the bounding box', async () => {
    const {services, fillForm, pressButton} = await renderReportForm({
      position: getPositionNorthOfBox(2100),
    });
    await fillForm();

    await pressButton('Send report');

    expect(screen.getByText('Outside the municipality')).toBeVisible();
    expect(getListedStates(services)).toEqual([]);
  });

  it('sends a report with a searched place when location is denied', async () => {
    const {services, fillForm, enterText, pressButton} = await renderReportForm(
      {
        permissions: {location: 'blocked'},
        content: {places: [buildPlace({name: 'Town hall'})]},
      },
    );
    await fillForm();
    await pressButton('Set pin on map');
    await enterText('Search for a place', 'hall');
    await pressButton(/Town hall/);
    await pressButton('Use this location');

    await pressButton('Send report');

    expect(getListedStates(services)).toEqual(['sent']);
  });
});

describe('nearby reports', () => {
  it('sends no position before the user has set the pin', async () => {
    const {server, selectCategory} = await renderFormNearReport();

    await selectCategory();

    expect(server.getRequests('GET /reports/nearby')).toEqual([]);
  });

  it('does not send a pin outside the municipality', async () => {
    const {server, fillForm} = await renderFormNearReport(undefined, {
      position: getPositionNorthOfBox(2100),
    });

    await fillForm();

    expect(server.getRequests('GET /reports/nearby')).toEqual([]);
  });

  it('subscribes in place of sending a report', async () => {
    const {server, fillForm, pressButton} = await renderFormNearReport();
    await fillForm();

    await pressButton('This is the same problem');
    await pressButton('Follow report');

    expect(await screen.findByText('Following · Today')).toBeVisible();
    expect(server.getRequests('POST /reports')).toEqual([]);
  });

  it('keeps the form when the subscription fails', async () => {
    const {server, fillForm, pressButton} = await renderFormNearReport();
    server.stubRoute(
      'POST /reports/:id/subscription',
      buildErrorResponse('not_found'),
    );
    await fillForm();

    await pressButton('This is the same problem');
    await pressButton('Follow report');

    expect(screen.getByText('This entry no longer exists.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      DESCRIPTION,
    );
  });

  it("links to the device's own report in place of offering it", async () => {
    const {fillForm} = await renderFormNearReport(buildOwnReport());

    await fillForm();

    expect(
      await screen.findByRole('button', {name: 'Already in My reports'}),
    ).toBeVisible();
    expect(screen.queryByText('This is the same problem')).toBeNull();
  });
});
