import { modalWindow } from '@test/fakes/FakeModal'
import { renderComponent } from '@test/render'
import { act, screen } from '@testing-library/react-native'
import { useLayoutEffect } from 'react'
import { Platform } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { presentNativeModal } from '@/stores/nativeModalStore'

import { Overlay } from './Overlay'

async function openNativeModalAboveOverlay() {
  await renderComponent(
    <Overlay label="Export" onRequestClose={jest.fn()}>
      <AppText>Overlay content</AppText>
    </Overlay>,
  )
  let close = () => {}
  act(() => void presentNativeModal(() => new Promise<void>((resolve) => (close = resolve))))
  return { closeNativeModal: () => act(async () => close()) }
}

it('hides while a native modal is open on iOS only', async () => {
  const { closeNativeModal } = await openNativeModalAboveOverlay()

  const isHidden = screen.queryByText('Overlay content') === null
  await closeNativeModal()

  expect(isHidden).toBe(Platform.OS === 'ios')
})

it('shows its content after the native modal closes', async () => {
  const { closeNativeModal } = await openNativeModalAboveOverlay()

  await closeNativeModal()

  expect(screen.getByText('Overlay content')).toBeVisible()
})

it("mounts its content after Android's window can take the keyboard", async () => {
  let wasFocusableAtMount = false
  function Field() {
    useLayoutEffect(() => {
      wasFocusableAtMount = modalWindow.isFocusable
    }, [])
    return null
  }

  await renderComponent(
    <Overlay label="Sign in" onRequestClose={jest.fn()}>
      <Field />
    </Overlay>,
  )

  // iOS uses no Modal.
  expect(wasFocusableAtMount).toBe(Platform.OS === 'android')
})
