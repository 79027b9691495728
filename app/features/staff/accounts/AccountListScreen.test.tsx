import {screen} from '@testing-library/react-native';
import {buildStaffAccount} from '@townbell/domain/testing/staffBuilders';

import {renderStaffScreen} from '../../../testing/renderStaffScreen';
import {buildErrorResponse} from '../../../testing/stubServer';

const editor = buildStaffAccount({
  id: 'account-2',
  role: 'editor',
  displayName: 'Press office',
  email: 'press@town.example',
});

function renderAccounts(routes = {}) {
  return renderStaffScreen('StaffAccountList', undefined, {
    'GET /staff/accounts': {
      body: {items: [buildStaffAccount(), editor], nextCursor: null},
    },
    ...routes,
  });
}

it('has no remove button for the signed-in account', async () => {
  await renderAccounts();

  await screen.findByText('You');

  expect(screen.queryByRole('button', {name: 'Remove Clerk'})).toBeNull();
});

it('shows why the server refused a removal', async () => {
  const {pressButton} = await renderAccounts({
    'DELETE /staff/accounts/:id': buildErrorResponse('last_staff_account'),
  });

  await pressButton('Remove Press office');
  await pressButton('Remove');

  expect(
    await screen.findByText('The last staff account cannot be removed.'),
  ).toBeOnTheScreen();
});

it('shows a duplicate address under its field', async () => {
  const {pressButton, fillField} = await renderAccounts({
    'POST /staff/accounts': buildErrorResponse('already_exists', {
      email: {code: 'already_exists'},
    }),
  });

  await pressButton('Add account');
  await fillField('Name', editor.displayName);
  await fillField('Work e-mail address', editor.email);
  await pressButton('Add account');

  expect(await screen.findByText('This is already in use')).toBeVisible();
});
