import type {Command} from 'commander';

import {createSearchCondition} from '../database/searchCondition';
import {selectItems} from '../modules/content/contentQueries';
import {contentItems} from '../modules/content/schema';
import {formatTable} from './formatTable';
import {runCommand} from './runCommand';

export function addPlacesCommand(program: Command): void {
  program
    .command('places')
    .description('inspect places')
    .command('list')
    .description('list places with their ids')
    .option('--search <text>', 'only places whose name contains this text')
    .action(({search}: {search?: string}, command: Command) =>
      runCommand(command, async ({database}) => {
        const places = await selectItems(
          database,
          'place',
          createSearchCondition(contentItems.searchKey, search),
        );
        const rows = places.map(place => [
          place.id,
          place.name,
          place.category,
          place.address,
        ]);
        return {
          json: places,
          text: formatTable(['ID', 'NAME', 'CATEGORY', 'ADDRESS'], rows),
        };
      }),
    );
}
