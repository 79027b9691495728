import type {MediaSize} from '@townbell/domain/content/media';
import {MS_PER_HOUR} from '@townbell/domain/time/durations';
import {eq} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';

import type {Queryable} from '../../database/database';
import {createNotFoundError} from '../../http/ApiError';
import {images} from './schema';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

/** Returns a function that reads a rendition, from memory if it was read recently, or throws `not_found`. */
export function createImageReader(
  database: Queryable,
): (id: string, size: MediaSize) => Promise<Buffer> {
  const cache = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: bytes => bytes.length,
    ttl: MS_PER_HOUR,
  });

  return async (id, size) => {
    const key = `${id} ${size}`;
    const cachedBytes = cache.get(key);
    if (cachedBytes) return cachedBytes;

    const [image] = await database
      .select({bytes: images[size]})
      .from(images)
      .where(eq(images.id, id));
    if (!image) throw createNotFoundError('image', id);
    cache.set(key, image.bytes);
    return image.bytes;
  };
}
