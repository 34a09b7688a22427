import { act, fireEvent, screen } from '@testing-library/react-native'

/** Presses the control, and applies the updates that its handler makes after an `await`. */
export async function pressByRole(
  role: 'button' | 'checkbox' | 'link' | 'radio' | 'tab',
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, { name })
  await act(async () => {
    fireEvent.press(control)
  })
}
