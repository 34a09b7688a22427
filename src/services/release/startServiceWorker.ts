/** A phone gets its releases from the store; see startServiceWorker.web.ts. */
export async function startServiceWorker(): Promise<void> {}
