import {newBusinessSchema} from '@townbell/domain/businesses/business';
import type {Command} from 'commander';

import {parseInput} from '../http/ApiError';
import {createBusiness} from '../modules/businesses/businessWrites';
import {runCommand} from './runCommand';

export function addBusinessCommand(program: Command): void {
  program
    .command('business')
    .description('manage businesses')
    .command('add')
    .description('create a business and print its access code')
    .requiredOption('--name <name>', 'the name of the business')
    .requiredOption(
      '--place <id...>',
      'a place that it owns; `places list` shows the ids',
    )
    .action(
      ({name, place}: {name: string; place: string[]}, command: Command) =>
        runCommand(command, async context => {
          const {id, accessCode} = await createBusiness(
            context,
            parseInput(newBusinessSchema, {name, placeIds: place}),
          );
          return {
            json: {id, accessCode},
            text: `Created business ${id}.\nAccess code, shown only once: ${accessCode}`,
          };
        }),
    );
}
