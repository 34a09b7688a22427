/** A phone runs one instance of an app, so there is nothing to wait for. */
export async function acquireInstanceLock(_onWait: () => void): Promise<void> {}
