import {STAFF_ROLES} from '@townbell/domain/auth/session';
import {staffAccountInputSchema} from '@townbell/domain/staff/staffAccount';
import {type Command, Option} from 'commander';

import {parseInput} from '../http/ApiError';
import {
  addStaffAccount,
  listStaffAccounts,
  removeStaffAccount,
} from '../modules/staff/staffAccounts';
import {formatTable} from './formatTable';
import {runCommand} from './runCommand';

export function addStaffCommand(program: Command): void {
  const staffCommand = program
    .command('staff')
    .description('manage staff and editor accounts');

  staffCommand
    .command('add')
    .description(
      'add an account, which signs in with a code sent to its address',
    )
    .requiredOption('--email <address>', 'e-mail address')
    .requiredOption('--name <name>', 'name that colleagues see')
    .addOption(
      new Option('--role <role>', 'an editor manages content only')
        .choices(STAFF_ROLES)
        .makeOptionMandatory(),
    )
    .action(
      (
        {email, name, role}: Record<'email' | 'name' | 'role', string>,
        command: Command,
      ) =>
        runCommand(command, async ({database}) => {
          const account = await addStaffAccount(
            database,
            parseInput(staffAccountInputSchema, {
              email,
              displayName: name,
              role,
            }),
          );
          return {
            json: account,
            text: `Added ${account.email} as ${account.role}.`,
          };
        }),
    );

  staffCommand
    .command('list')
    .description('list all accounts')
    .action((_options: object, command: Command) =>
      runCommand(command, async ({database}) => {
        const accounts = await listStaffAccounts(database);
        const rows = accounts.map(({email, displayName, role}) => [
          email,
          displayName,
          role,
        ]);
        return {
          json: accounts,
          text: formatTable(['EMAIL', 'NAME', 'ROLE'], rows),
        };
      }),
    );

  staffCommand
    .command('remove')
    .description('remove an account and end its sessions')
    .requiredOption('--email <address>', 'e-mail address')
    .action((options: {email: string}, command: Command) =>
      runCommand(command, async ({database}) => {
        const {email} = parseInput(
          staffAccountInputSchema.pick({email: true}),
          options,
        );
        const account = await removeStaffAccount(database, 'email', email);
        return {json: account, text: `Removed ${account.email}.`};
      }),
    );
}
