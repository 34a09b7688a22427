import { Workbox } from 'workbox-window'

import { useReleaseStore } from '@/stores/releaseStore'

const SCRIPT_URL = '/app/service-worker.js'
/** Includes `/` and `/app`, which the server redirects to `/app/`. */
const SCOPE = '/'
const UPDATE_INTERVAL_MS = 60 * 60 * 1000
const ACTIVATION_TIMEOUT_MS = 5000

/** Undefined where the browser disables service workers. */
const container: ServiceWorkerContainer | undefined = navigator.serviceWorker
const initialController = container?.controller

async function activateDownloadedRelease(container: ServiceWorkerContainer): Promise<void> {
  const registration = await container.getRegistration(SCOPE).catch(() => undefined)
  const worker = registration?.waiting
  if (!worker) return
  await new Promise((resolve) => {
    container.addEventListener('controllerchange', resolve, { once: true })
    setTimeout(resolve, ACTIVATION_TIMEOUT_MS)
    worker.postMessage({ type: 'SKIP_WAITING' })
  })
}

/** Activation waits for the old worker's requests, so an idle page switches sooner than a loading one. */
async function loadDownloadedRelease(container: ServiceWorkerContainer): Promise<void> {
  await activateDownloadedRelease(container)
  location.reload()
}

function watchReleases(container: ServiceWorkerContainer): void {
  const workbox = new Workbox(SCRIPT_URL, { scope: SCOPE })
  workbox.addEventListener('waiting', () =>
    useReleaseStore.setState({ loadUpdate: () => void loadDownloadedRelease(container) }),
  )
  // The app works without the cache, and the next page load or check repeats a failed request.
  workbox.register().catch(() => undefined)

  function checkForUpdate(): void {
    if (navigator.onLine && !document.hidden) workbox.update().catch(() => undefined)
  }
  document.addEventListener('visibilitychange', checkForUpdate)
  setInterval(checkForUpdate, UPDATE_INTERVAL_MS)
}

/**
 * Switches to a downloaded release, which reloads the page, or else starts watching for one.
 *
 * Activation deletes the previous release's files. Call this with the instance lock held and the
 * database still closed, so that no other running app can need them.
 */
export async function startServiceWorker(): Promise<void> {
  if (!container) return
  await activateDownloadedRelease(container)
  // Also true in a tab that waited for the lock while another tab switched releases.
  if (container.controller !== initialController) {
    location.reload()
    return new Promise(() => undefined)
  }
  watchReleases(container)
}
