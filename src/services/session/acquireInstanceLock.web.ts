const LOCK_NAME = 'warmlist.instance'
const UNLOAD_TIME_KEY = 'warmlist.lockOwnerUnloadTime'
const CLOCK_TOLERANCE_MS = 1000
/** How long a waiting tab leaves a released lock to a tab that may be reloading. */
const TAKEOVER_DELAY_MS = 3000

/** Aborted when another tab steals the lock. */
const ownership = new AbortController()

/**
 * Whether this page replaced the lock's owner in the same tab. Its navigation then began before
 * the owner unloaded, unlike that of a tab that was reopened or came back from another site.
 */
function hasReplacedOwner(): boolean {
  const unloadTime = Number(sessionStorage.getItem(UNLOAD_TIME_KEY))
  sessionStorage.removeItem(UNLOAD_TIME_KEY)
  return performance.timeOrigin <= unloadTime + CLOCK_TOLERANCE_MS
}

function storeUnloadTime(): void {
  sessionStorage.setItem(UNLOAD_TIME_KEY, String(Date.now()))
}

/** Lets the next page of this tab steal the lock from a tab that takes over during a slow reload. */
function keepLockAcrossReload(): void {
  addEventListener('pagehide', storeUnloadTime, { signal: ownership.signal })
}

/** Resolves to whether the lock was granted. It is then held until the page unloads. */
function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    let isOwner = false
    navigator.locks
      .request(LOCK_NAME, options, (lock) => {
        isOwner = lock !== null
        resolve(isOwner)
        if (!isOwner) return undefined
        return new Promise(() => undefined)
      })
      .catch((error: unknown) => {
        if (!isOwner) return reject(error)
        // The previous owner finished a slow reload and stole the lock. Only an unload closes the
        // database files.
        ownership.abort()
        location.reload()
      })
  })
}

/** Only one tab can open the database. It keeps the lock across reloads, until it closes. */
export async function acquireInstanceLock(
  onWait: () => void,
  onAcquired?: () => Promise<void>,
): Promise<void> {
  let isOwner = await requestLock(hasReplacedOwner() ? { steal: true } : { ifAvailable: true })
  if (isOwner) keepLockAcrossReload()
  else onWait()
  while (!isOwner) {
    await navigator.locks.request(LOCK_NAME, () => undefined)
    await new Promise((resolve) => setTimeout(resolve, TAKEOVER_DELAY_MS))
    isOwner = await requestLock({ ifAvailable: true })
  }
  // `onAcquired` may reload a tab that took over. That reload must not steal the lock from a
  // previous owner that has returned in the meantime.
  await onAcquired?.()
  keepLockAcrossReload()
}
