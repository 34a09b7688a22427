import { Directory, File, Paths } from 'expo-file-system'

import type { BlobStore } from './blobStore'
import { downloadToFile } from './downloadToFile'

export function openBlobStore(userId: string): BlobStore {
  const directory = new Directory(Paths.document, 'blobs', userId)
  const getFile = (key: string): File => new File(directory, key)

  /** Writes beside the destination and then moves, so that a crash leaves no truncated blob. */
  async function writeAtomically(key: string, write: (file: File) => Promise<void>): Promise<void> {
    directory.create({ intermediates: true, idempotent: true })
    const partialFile = getFile(`partial-${key}`)
    await write(partialFile)
    await partialFile.move(getFile(key), { overwrite: true })
  }

  return {
    importFile: (key, sourceUri) =>
      writeAtomically(key, (file) => new File(sourceUri).copy(file, { overwrite: true })),
    download: (key, http, path, options) =>
      writeAtomically(key, (file) => downloadToFile(http, path, file, options)),
    has: async (key) => getFile(key).exists,
    getUri: async (key) => (getFile(key).exists ? getFile(key).uri : null),
    async appendToForm(form, { fieldName, blobKey, name, mimeType }) {
      // React Native streams a part with a `uri` from disk; the DOM typings do not know this form.
      const part = { uri: getFile(blobKey).uri, name, type: mimeType }
      form.append(fieldName, part as unknown as Blob)
    },
    listKeys: async () => (directory.exists ? directory.list().map((file) => file.name) : []),
    async remove(key) {
      if (getFile(key).exists) getFile(key).delete()
    },
    async clear() {
      if (directory.exists) directory.delete()
    },
  }
}
