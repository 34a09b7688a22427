import { getStateFromPath } from '@react-navigation/native'

import { signedInLinking } from './linking'
import { stackRoutes } from './stackRoutes'

it.each(stackRoutes.map(([name, { path }]) => [name, path]))(
  'opens %s above the tabs from %s',
  (name, path) => {
    const state = getStateFromPath(path.replace(/:\w+\??/g, 'example'), signedInLinking.config)

    expect(state?.routes.map((route) => route.name)).toEqual(['Tabs', name])
  },
)

it('opens a tab from its name', () => {
  const state = getStateFromPath('signals', signedInLinking.config)

  expect(state?.routes).toMatchObject([{ name: 'Tabs', state: { routes: [{ name: 'Signals' }] } }])
})
