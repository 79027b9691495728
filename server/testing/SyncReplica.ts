import {
  COLLECTION_NAMES,
  CONTENT_TYPES,
  type ContentByType,
  type ContentType,
} from '@townbell/domain/content/contentTypes';
import {type SyncPage, syncPageSchema} from '@townbell/domain/sync/syncPage';

import type {TestServer} from './testServer';

/** Applies sync pages as a phone does. */
export class SyncReplica {
  cursor = '';
  private readonly items = new Map<string, ContentByType[ContentType]>();

  async pullPage({anonymous}: TestServer): Promise<SyncPage> {
    const page = syncPageSchema.parse(
      (await anonymous.get(`/sync?since=${this.cursor}`)).json(),
    );
    if (page.isReset) this.items.clear();
    for (const type of CONTENT_TYPES) {
      for (const item of page[COLLECTION_NAMES[type]])
        this.items.set(`${type} ${item.id}`, item);
    }
    for (const {type, id} of page.deletedItems)
      this.items.delete(`${type} ${id}`);
    this.cursor = page.cursor;
    return page;
  }

  async pullAllPages(server: TestServer): Promise<this> {
    const {hasMore} = await this.pullPage(server);
    return hasMore ? this.pullAllPages(server) : this;
  }

  getItems(type: ContentType): ContentByType[ContentType][] {
    return [...this.items]
      .filter(([key]) => key.startsWith(`${type} `))
      .map(([, item]) => item);
  }
}

/** Returns what a newly installed app would store. */
export async function downloadItems(
  server: TestServer,
  type: ContentType,
): Promise<ContentByType[ContentType][]> {
  return (await new SyncReplica().pullAllPages(server)).getItems(type);
}
