import {execFile} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import {promisify} from 'node:util';

import {
  type StaffRole,
  tokenResponseSchema,
} from '@townbell/domain/auth/session';
import type {ImageKind} from '@townbell/domain/content/media';
import type {ContentType} from '@townbell/domain/content/contentTypes';
import {test} from '@playwright/test';

import {TEST_LOGINS} from '../../dev/demo/testLogins';
import {PROJECT_DIRECTORY} from '../../dev/expoCli';
import type {TownServer} from '../../dev/startTownServer';
import {deleteItems} from '../../server/modules/content/deleteItems';
import type {ItemDraft} from '../../server/modules/content/storeItems';
import {writeContent} from '../../server/modules/content/writeContent';
import {storeImage} from '../../server/modules/media/storeImage';
import type {FakeClock} from '../../server/testing/fakes';
import {seedItem, seedItems} from '../../server/testing/seedItems';
import {
  createDeviceClient,
  signInAsBusiness,
  signInAsStaff,
} from '../../server/testing/signIn';
import {createTestClient} from '../../server/testing/testClient';

/** The real server of one test. Each client that it returns has a `token` and sends API requests with it. */
export class Town {
  constructor(
    readonly server: TownServer,
    readonly clock: FakeClock,
    readonly databaseUrl: string,
  ) {}

  get municipality() {
    return this.server.context.municipality;
  }

  get mailbox() {
    return this.server.mailbox;
  }

  saveItem<Type extends ContentType>(type: Type, draft: ItemDraft<Type>) {
    return seedItem(this.server, type, draft);
  }

  saveItems<Type extends ContentType>(type: Type, drafts: ItemDraft<Type>[]) {
    return seedItems(this.server, type, drafts);
  }

  deleteItem(type: ContentType, id: string) {
    return writeContent(this.server.context, transaction =>
      deleteItems(transaction, type, [id]),
    );
  }

  /** Returns the image's media URL. */
  async storeImage(bytes: Buffer, kind?: ImageKind): Promise<string> {
    return (await storeImage(this.server.context, bytes, kind)).url;
  }

  /** Adds an account with the address `<id>@town.example`. */
  signInAsStaff(role?: StaffRole) {
    return signInAsStaff(this.server, role);
  }

  /** Adds a business that owns `placeIds`. */
  signInAsBusiness(placeIds: string[]) {
    return signInAsBusiness(this.server, placeIds);
  }

  async signInAsDemoBusiness() {
    const response = await createTestClient(this.server.api).post(
      '/auth/business',
      {accessCode: TEST_LOGINS.businessAccessCode},
    );
    return createTestClient(
      this.server.api,
      tokenResponseSchema.parse(response.json()).token,
    );
  }

  /** Returns the API client of another resident's device. */
  createDeviceClient() {
    return createDeviceClient(this.server);
  }

  /** Runs the operator's CLI on this town, with the system clock, and returns its output. */
  async runAdminCommand(...commandArguments: string[]): Promise<string> {
    const municipalityPath = test.info().outputPath('municipality.json');
    await writeFile(municipalityPath, JSON.stringify(this.municipality));
    const {stdout} = await promisify(execFile)(
      process.execPath,
      ['--import=tsx', 'server/cli/main.ts', ...commandArguments],
      {
        cwd: PROJECT_DIRECTORY,
        env: {
          ...process.env,
          DATABASE_URL: this.databaseUrl,
          MUNICIPALITY_FILE: municipalityPath,
        },
      },
    );
    return stdout;
  }
}
