/** A phone runs one instance of an app, so there is nothing to wait for. */
export async function acquireInstanceLock(
  _onWait: () => void,
  onAcquired?: () => Promise<void>,
): Promise<void> {
  await onAcquired?.()
}
