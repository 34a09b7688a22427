jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/src/mock'),
  // The mock's own version calls back in a microtask, outside the `act` that caused the call.
  scheduleOnRN: (callback: (...args: unknown[]) => void, ...args: unknown[]) => callback(...args),
}))
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}))
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker')
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./fakes/FakeModal').FakeModal,
}))

// FlashList renders only the rows that fit, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  }
})

// Beside a global Buffer, which Hermes lacks, the library takes Expo's TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding-browser.js', () => {
  const nodeBuffer = globalThis.Buffer
  Object.assign(globalThis, { Buffer: undefined })
  const library = jest.requireActual('@exodus/bytes/encoding-browser.js')
  Object.assign(globalThis, { Buffer: nodeBuffer })
  return library
})
