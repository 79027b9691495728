import {and, eq, lte, type SQL} from 'drizzle-orm';

import type {ScheduledJob} from '../../jobs/Job';
import {selectItems} from '../content/contentQueries';
import {contentItems} from '../content/schema';
import {storeItems} from '../content/storeItems';
import {type ContentTransaction, writeContent} from '../content/writeContent';

export async function endActiveOffers(
  transaction: ContentTransaction,
  condition: SQL | undefined,
): Promise<void> {
  const offers = await selectItems(
    transaction,
    'offer',
    and(eq(contentItems.status, 'active'), condition),
  );
  await storeItems(
    transaction,
    'offer',
    offers.map(offer => ({...offer, status: 'ended' as const})),
  );
}

export const endExpiredOffersJob: ScheduledJob = {
  name: 'end-expired-offers',
  cron: '* * * * *',
  run: context =>
    writeContent(context, transaction =>
      endActiveOffers(
        transaction,
        lte(contentItems.endsAt, transaction.now.toISOString()),
      ),
    ),
};
