import { BLOB_CACHE_PREFIX } from '@/services/blobs/openBlobStore.web'

import type { DatabasePool } from './platform'

export const databasePool: DatabasePool | null = {
  // expo-sqlite has six files in a browser. The open database takes two, with its write-ahead log,
  // and one may be lost to a database that failed to open before its blob cache was created.
  maxClosedDatabaseCount: 3,
  // expo-sqlite cannot list its databases, but each account that was opened has a blob cache.
  async listUserIds() {
    const cacheNames = await caches.keys()
    return cacheNames
      .filter((name) => name.startsWith(BLOB_CACHE_PREFIX))
      .map((name) => name.slice(BLOB_CACHE_PREFIX.length))
  },
}
