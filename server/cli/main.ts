import {Command} from 'commander';

import {reportFatalError} from '../reportFatalError';
import {addBusinessCommand} from './businessCommand';
import {addExportCommand} from './exportCommand';
import {addImportCommand} from './importCommand';
import {addPlacesCommand} from './placesCommand';
import {addStaffCommand} from './staffCommand';

const program = new Command('admin')
  .description(
    'Administer a Townbell server. Reads DATABASE_URL and MUNICIPALITY_FILE.',
  )
  .option('--json', 'print the result as JSON')
  .configureHelp({showGlobalOptions: true});

addBusinessCommand(program);
addStaffCommand(program);
addPlacesCommand(program);
addImportCommand(program);
addExportCommand(program);

await program.parseAsync().catch(reportFatalError);
