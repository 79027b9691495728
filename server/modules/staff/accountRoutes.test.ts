import {beforeEach, expect, it} from 'vitest';

import {signInAsStaff} from '../../testing/signIn';
import {createTestServer} from '../../testing/testServer';
import {listStaffAccounts, removeStaffAccount} from './staffAccounts';

const input = {
  email: 'editor@town.example',
  displayName: 'Archive',
  role: 'editor',
};
let server;
let staff;

beforeEach(async () => {
  server = await createTestServer();
  staff = await signInAsStaff(server);
});

it('lists an added account by name', async () => {
  const account = (await staff.post('/staff/accounts', input)).json();

  expect((await staff.get('/staff/accounts')).json().items).toMatchObject([
    account,
    {id: staff.id},
  ]);
});

it('rejects an address that has an account, whatever its case', async () => {
  await staff.post('/staff/accounts', input);

  const response = await staff.post('/staff/accounts', {
    ...input,
    email: 'Editor@Town.example',
  });

  expect(response.json()).toMatchObject({
    code: 'already_exists',
    fieldErrors: {email: {code: 'already_exists'}},
  });
});

it('ends the sessions of a removed account', async () => {
  const editor = await signInAsStaff(server, 'editor');

  await staff.delete(`/staff/accounts/${editor.id}`);

  expect((await editor.get('/auth/session')).statusCode).toBe(401);
});

it('refuses to remove the last staff account, even if an editor remains', async () => {
  await signInAsStaff(server, 'editor');

  expect((await staff.delete(`/staff/accounts/${staff.id}`)).json().code).toBe(
    'last_staff_account',
  );
});

it('keeps one staff account when all are removed at once', async () => {
  const {database} = server.context;
  const colleagues = await Promise.all(
    Array.from({length: 7}, () => signInAsStaff(server)),
  );

  await Promise.allSettled(
    [staff, ...colleagues].map(({id}) =>
      removeStaffAccount(database, 'id', id),
    ),
  );

  expect(await listStaffAccounts(database)).toHaveLength(1);
});
