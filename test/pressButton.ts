import { pressByRole } from './pressByRole'

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name)
}
