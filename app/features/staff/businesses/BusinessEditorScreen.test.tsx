import {screen} from '@testing-library/react-native';
import {buildBusiness} from '@townbell/domain/testing/staffBuilders';

import {renderStaffScreen} from '../../../testing/renderStaffScreen';
import {buildErrorResponse} from '../../../testing/stubServer';

const business = buildBusiness();
const accessCode = 'ABCD-EFGH-2345-6789';
const accessCodeResponse = {body: {...business, accessCode}};

async function createBusiness(routes) {
  const context = await renderStaffScreen('BusinessEditor', undefined, routes);
  await context.fillField('Business name', business.name);
  await context.pressButton('Create and show code');
  return context;
}

function renderEditor() {
  return renderStaffScreen(
    'BusinessEditor',
    {businessId: business.id},
    {
      'GET /businesses/:id': {body: business},
      'PATCH /businesses/:id': {body: business},
      'POST /businesses/:id/access-code': accessCodeResponse,
    },
  );
}

it('shares the access code of a new business', async () => {
  const {pressButton, platform} = await createBusiness({
    'POST /businesses': accessCodeResponse,
  });

  await pressButton('Share code');

  expect(platform.linking.sharedTexts).toEqual([
    expect.stringContaining(`Bakery: ${accessCode}`),
  ]);
});

it('issues another code if the response with the first was lost', async () => {
  await createBusiness({
    'POST /businesses': buildErrorResponse('already_exists'),
    'PATCH /businesses/:id': {body: business},
    'POST /businesses/:id/access-code': accessCodeResponse,
  });

  expect(await screen.findByText(accessCode)).toBeVisible();
});

it('shows a rotated code after a confirmation', async () => {
  const {pressButton} = await renderEditor();

  await pressButton(/Issue a new access code/);
  await pressButton('Replace code');

  expect(await screen.findByText(accessCode)).toBeVisible();
});

it('disables rotation while the form has unsaved changes', async () => {
  const {fillField} = await renderEditor();

  await fillField('Business name', 'Bakery and café');

  expect(
    screen.getByRole('button', {name: /Issue a new access code/}),
  ).toBeDisabled();
});

it('suspends after a confirmation', async () => {
  const {user, pressButton, server} = await renderEditor();

  await user.press(await screen.findByRole('switch', {name: /Suspended/}));
  await pressButton('Save');
  await pressButton('Suspend');

  await screen.findByText('Saved');
  expect(server.getRequests('PATCH /businesses/business-1')[0].body).toEqual({
    isSuspended: true,
    expectedUpdatedAt: business.updatedAt,
  });
});
