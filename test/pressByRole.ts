import { fireEvent, screen } from '@testing-library/react-native'

export async function pressByRole(
  role: 'checkbox' | 'link' | 'radio',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }))
}
