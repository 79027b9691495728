import {writeFile} from 'node:fs/promises';

import type {Command} from 'commander';

import {
  formatReportsCsv,
  listAllReports,
} from '../modules/reports/exportReports';
import {runCommand} from './runCommand';

export function addExportCommand(program: Command): void {
  program
    .command('export')
    .description('export data')
    .command('reports')
    .description('print all reports as CSV, including contact details')
    .option('--output <file>', 'write the CSV to this file')
    .action(({output: outputPath}: {output?: string}, command: Command) =>
      runCommand(command, async ({database, municipality}) => {
        const reports = await listAllReports(database);
        const csv = formatReportsCsv(reports, municipality);
        if (outputPath === undefined) return {json: reports, text: csv};

        await writeFile(outputPath, csv, {mode: 0o600});
        return {
          json: {reportCount: reports.length},
          text: `Reports written to ${outputPath}: ${reports.length}`,
        };
      }),
    );
}
