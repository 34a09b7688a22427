import { pressByRole } from '@test/pressByRole'
import { renderScreen } from '@test/render'
import { act, screen } from '@testing-library/react-native'

import { useImportTierStore } from '@/stores/importTierStore'

import { DefaultTierSection } from './DefaultTierSection'

it('starts the next import at the quarterly tier', async () => {
  const { navigation } = await renderScreen(DefaultTierSection, { name: 'ImportFile' })
  await pressByRole('radio', 'Weekly')

  await act(async () => navigation.goBack())
  await act(async () => navigation.navigate('ImportFile'))

  expect(await screen.findByRole('radio', { name: 'Quarterly' })).toBeChecked()
})

it('starts an import at the tier that was chosen in onboarding', async () => {
  const { navigation } = await renderScreen(DefaultTierSection, { name: 'ImportFile' })
  useImportTierStore.setState({ 'onboarding-route': 'warm' })

  await act(async () =>
    navigation.reset({
      index: 1,
      routes: [{ name: 'Onboarding', key: 'onboarding-route' }, { name: 'ImportFile' }],
    }),
  )

  expect(await screen.findByRole('radio', { name: 'Monthly' })).toBeChecked()
})
