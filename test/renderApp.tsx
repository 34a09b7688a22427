import { App } from '../App'
import { createSignedOutDevice, createTestDevice, type SignedOutDevice } from './createTestDevice'
import { createFakeServices } from './fakes/createFakeServices'
import { renderAndSettle, type RenderOptions } from './render'

export async function renderOnDevice<Device extends SignedOutDevice>(
  device: Device,
  options: RenderOptions = {},
) {
  const services = Object.assign(createFakeServices(device.session), options.services)
  await renderAndSettle(<App services={services} />)
  return { ...device, services }
}

/** Renders the whole app, signed in and synced. */
export async function renderApp(options: RenderOptions = {}) {
  return renderOnDevice(await createTestDevice(options), options)
}

export async function renderSignedOutApp(options: RenderOptions = {}) {
  return renderOnDevice(await createSignedOutDevice(options), options)
}
