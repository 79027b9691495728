import {MAX_IMPORT_FILE_BYTES} from '@townbell/domain/imports/importRequest';
import {describe, expect, it} from 'vitest';

import {startCalendarServer} from '../testing/calendarServer';
import {downloadCalendar} from './downloadCalendar';

describe('downloadCalendar', () => {
  it('times out on a body that never ends', async () => {
    const url = await startCalendarServer((_request, response) =>
      response.write('BEGIN:VCALENDAR'),
    );

    await expect(downloadCalendar(url, 50)).rejects.toThrow(
      'no complete answer within 0.05 s',
    );
  });

  it('stops reading at the size limit', async () => {
    const url = await startCalendarServer((_request, response) =>
      response.write(Buffer.alloc(MAX_IMPORT_FILE_BYTES + 1)),
    );

    await expect(downloadCalendar(url)).rejects.toThrow('larger than 25 MB');
  });

  it('names the status of a refusal', async () => {
    const url = await startCalendarServer((_request, response) =>
      response.writeHead(404).end(),
    );

    await expect(downloadCalendar(url)).rejects.toThrow('HTTP 404');
  });
});
