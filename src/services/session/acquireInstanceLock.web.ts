const LOCK_NAME = 'warmlist.instance'

/** Only one tab can open the database. The lock is held until the tab closes. */
export function acquireInstanceLock(onWait: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    function holdLock(): Promise<never> {
      resolve()
      return new Promise(() => undefined)
    }
    navigator.locks
      .request(LOCK_NAME, { ifAvailable: true }, (lock) => {
        if (lock) return holdLock()
        onWait()
        return navigator.locks.request(LOCK_NAME, holdLock)
      })
      .catch(reject)
  })
}
