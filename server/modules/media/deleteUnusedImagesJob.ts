import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {and, lt, sql} from 'drizzle-orm';

import type {ScheduledJob} from '../../jobs/Job';
import {contentItems} from '../content/schema';
import {writeContent} from '../content/writeContent';
import {images} from './schema';
import {MEDIA_PATH_PREFIX} from './storeImage';

/** An image is uploaded before the form that uses it is saved. */
const GRACE_PERIOD_MS = 7 * MS_PER_DAY;
const IMAGE_REFERENCE_PATTERN = `"${MEDIA_PATH_PREFIX}([\\w-]+)"`;

export const deleteUnusedImagesJob: ScheduledJob = {
  name: 'delete-unused-images',
  cron: '30 4 * * *',
  // The content transaction keeps a concurrent save from referencing an image that is being deleted.
  run: context =>
    writeContent(context, async transaction => {
      const isUnused = sql`not exists (
        select from ${contentItems}, regexp_matches(${contentItems.item}::text, ${IMAGE_REFERENCE_PATTERN}, 'g') as reference
        where reference[1] = ${images.id}
      )`;
      await transaction
        .delete(images)
        .where(
          and(
            lt(
              images.uploadedAt,
              new Date(transaction.now.getTime() - GRACE_PERIOD_MS),
            ),
            isUnused,
          ),
        );
    }),
};
