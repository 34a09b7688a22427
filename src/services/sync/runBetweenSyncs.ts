import type { SyncEngine } from './syncEngine'

/**
 * Runs a `request` that changes records on the server. Unsent edits go first, so that the server
 * acts on what the user saw, and the changed records are pulled before the promise settles.
 */
export async function runBetweenSyncs<Result>(
  sync: SyncEngine,
  request: () => Promise<Result>,
): Promise<Result> {
  await sync.synchronize()
  try {
    return await request()
  } finally {
    // The engine retries a failed pull, which must not make the request look failed.
    await sync.synchronize().catch(() => undefined)
  }
}
