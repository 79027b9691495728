import {CONTENT_TYPES} from '@townbell/domain/content/contentTypes';
import {createSearchKey} from '@townbell/domain/search/searchText';

import type {CoreContext} from '../../server/context';
import type {Database} from '../../server/database/database';
import {staffUsers} from '../../server/modules/auth/schema';
import {
  generateAccessCode,
  hashAccessCode,
} from '../../server/modules/businesses/accessCode';
import {businesses} from '../../server/modules/businesses/schema';
import {saveItems} from '../../server/modules/content/saveItems';
import {contentItems} from '../../server/modules/content/schema';
import {
  type ContentTransaction,
  writeContent,
} from '../../server/modules/content/writeContent';
import {storeImage} from '../../server/modules/media/storeImage';
import {BUSINESSES, TEST_BUSINESS_ID} from './content/businesses';
import type {ContentContext} from './content/ContentContext';
import {createDemoContent} from './content/createDemoContent';
import {
  ILLUSTRATION_NAMES,
  PANORAMA_NAMES,
  renderIllustration,
  renderPanorama,
} from './illustrations/renderIllustration';
import {seedReports} from './seedReports';
import {TEST_LOGINS} from './testLogins';

const STAFF_NAME = 'Anna Keller';

async function storeIllustrations(
  context: Pick<CoreContext, 'database' | 'clock'>,
): Promise<ContentContext['getImageUrl']> {
  const urlsByName = new Map<string, string>();
  await Promise.all([
    ...PANORAMA_NAMES.map(async name => {
      urlsByName.set(
        name,
        (await storeImage(context, await renderPanorama(name), 'panorama')).url,
      );
    }),
    ...ILLUSTRATION_NAMES.map(async name => {
      urlsByName.set(
        name,
        (await storeImage(context, await renderIllustration(name))).url,
      );
    }),
  ]);
  return name => urlsByName.get(name) ?? '';
}

async function insertAccounts(transaction: ContentTransaction): Promise<void> {
  await transaction
    .insert(staffUsers)
    .values([
      {
        email: TEST_LOGINS.staffEmail,
        displayName: STAFF_NAME,
        role: 'staff',
      },
      {
        email: TEST_LOGINS.editorEmail,
        displayName: 'Jonas Weber',
        role: 'editor',
      },
    ])
    .onConflictDoNothing();
  await transaction.insert(businesses).values(
    BUSINESSES.map(business => ({
      ...business,
      searchKey: createSearchKey(business.name),
      accessCodeHash: hashAccessCode(
        business.id === TEST_BUSINESS_ID
          ? TEST_LOGINS.businessAccessCode
          : generateAccessCode(),
      ),
      updatedAt: transaction.now,
    })),
  );
}

/** Fills a migrated database with Lindenbrück, dated relative to `now`. A database that has content is left unchanged. */
export async function seedDemoTown({
  database,
  now,
}: {
  database: Database;
  now: Date;
}): Promise<void> {
  if ((await database.$count(contentItems)) > 0) return;

  const context = {database, clock: {getNow: () => now}};
  const content = createDemoContent({
    now,
    getImageUrl: await storeIllustrations(context),
  });
  await writeContent(context, async transaction => {
    await insertAccounts(transaction);
    for (const type of CONTENT_TYPES)
      await saveItems(transaction, type, content[type]);
    await seedReports(transaction, now, STAFF_NAME);
  });
}
