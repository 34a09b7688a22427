import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, render } from '@testing-library/react-native'
import type { ComponentType, ReactElement } from 'react'

import { AppProviders } from '@/components/shared/providers/AppProviders'
import { ServicesProvider } from '@/hooks/session/ServicesProvider'
import { useSession } from '@/hooks/session/useSession'
import type { Services } from '@/services/types'

import { addCleanup } from './cleanups'
import { createTestDevice, type TestDeviceOptions } from './createTestDevice'
import { createFakeServices } from './fakes/createFakeServices'

export type RenderOptions = TestDeviceOptions & { services?: Partial<Services> }

type ScreenOptions = RenderOptions & { name?: string; params?: object }

const ROUTE_NAMES = [
  'Tabs',
  'Today',
  'Signals',
  'Contacts',
  'Briefcase',
  'Onboarding',
  'Sources',
  'ImportFile',
  'ImportPhone',
  'ImportCalendar',
  'ConnectAccount',
  'ImportResult',
  'ImportHistory',
  'TierPicker',
  'ContactDetail',
  'ContactEdit',
  'Tags',
  'Settings',
  'UnsentChanges',
  'DuplicateReview',
  'MeetingBrief',
  'ContactSuggestions',
  'RecordNote',
  'TypeNote',
  'NoteReview',
  'Draft',
  'Templates',
  'FollowUps',
  'Week',
  'Paywall',
  'ActiveContacts',
]

const Stack = createNativeStackNavigator<ParamListBase>()

const EmptyScreen = () => null

function SignedInOnly({ children }: { children: ReactElement }) {
  return useSession().status === 'signedIn' ? children : null
}

/** Renders `element`, and lets the local queries of its first render finish. */
export async function renderAndSettle(element: ReactElement): Promise<void> {
  const { unmount } = render(element)
  addCleanup(unmount)
  await act(async () => {})
}

/**
 * Renders one screen, signed in, above `Tabs` in a stack whose other routes are empty.
 * `getCurrentRoute()` shows where it navigated.
 */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export async function renderScreen(Screen: ComponentType<any>, options: ScreenOptions = {}) {
  const { name = 'ScreenUnderTest', params } = options
  const device = await createTestDevice(options)
  const services = Object.assign(createFakeServices(device.session), options.services)
  const navigation = createNavigationContainerRef<ParamListBase>()
  const initialState = { index: 1, routes: [{ name: 'Tabs' }, { name, params }] }

  await renderAndSettle(
    <ServicesProvider services={services}>
      <SignedInOnly>
        <NavigationContainer ref={navigation} initialState={initialState}>
          <AppProviders>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name={name} component={Screen} />
              {ROUTE_NAMES.filter((routeName) => routeName !== name).map((routeName) => (
                <Stack.Screen key={routeName} name={routeName} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </AppProviders>
        </NavigationContainer>
      </SignedInOnly>
    </ServicesProvider>,
  )
  return { ...device, services, navigation, getCurrentRoute: () => navigation.getCurrentRoute() }
}

export function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  return renderScreen(() => element, options)
}
