import { downloadBytes } from '@/services/api/transfers'

import type { BlobStore } from './blobStore'

export const BLOB_CACHE_PREFIX = 'warmlist-blobs-'
const PATH_PREFIX = '/blobs/'

/** Keeps the blobs in the browser's Cache Storage. */
export function openBlobStore(userId: string): BlobStore {
  const cacheName = BLOB_CACHE_PREFIX + userId
  const objectUrls = new Map<string, string>()

  async function readResponse(key: string): Promise<Response | undefined> {
    return (await caches.open(cacheName)).match(PATH_PREFIX + key)
  }

  function revokeObjectUrl(key: string): void {
    const objectUrl = objectUrls.get(key)
    if (objectUrl) URL.revokeObjectURL(objectUrl)
    objectUrls.delete(key)
  }

  async function writeBlob(key: string, blob: Blob): Promise<void> {
    revokeObjectUrl(key)
    await (await caches.open(cacheName)).put(PATH_PREFIX + key, new Response(blob))
  }

  return {
    importFile: async (key, sourceUri) => writeBlob(key, await (await fetch(sourceUri)).blob()),
    download: async (key, http, path, options) =>
      writeBlob(key, new Blob([await downloadBytes(http, path, options)])),
    has: async (key) => (await readResponse(key)) !== undefined,
    async getUri(key) {
      const response = await readResponse(key)
      if (!response) return null
      const objectUrl = objectUrls.get(key) ?? URL.createObjectURL(await response.blob())
      objectUrls.set(key, objectUrl)
      return objectUrl
    },
    async appendToForm(form, { fieldName, blobKey, name, mimeType }) {
      const response = await readResponse(blobKey)
      if (!response) throw new Error(`blob ${blobKey} does not exist`)
      form.append(fieldName, new File([await response.blob()], name, { type: mimeType }))
    },
    async listKeys() {
      const requests = await (await caches.open(cacheName)).keys()
      return requests.map((request) => new URL(request.url).pathname.slice(PATH_PREFIX.length))
    },
    async remove(key) {
      revokeObjectUrl(key)
      await (await caches.open(cacheName)).delete(PATH_PREFIX + key)
    },
    async clear() {
      for (const key of [...objectUrls.keys()]) revokeObjectUrl(key)
      await caches.delete(cacheName)
    },
  }
}
