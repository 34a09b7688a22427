import { Linking, Platform } from 'react-native'

import { openUrl } from './links'

function failToOpen({ hasApp }: { hasApp: boolean }) {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'))
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(hasApp)
}

it.each(['tel:+14155552671', 'sms:+14155552671', 'mailto:maya@example.com'])(
  'rejects %s on a device without its app',
  async (url) => {
    failToOpen({ hasApp: false })

    await expect(openUrl(url)).rejects.toThrow('Unable to open URL')
  },
)

it('treats a failed call on a device that can call as cancelled, on iOS only', async () => {
  failToOpen({ hasApp: true })

  const [result] = await Promise.allSettled([openUrl('tel:+14155552671')])

  expect(result.status).toBe(Platform.OS === 'ios' ? 'fulfilled' : 'rejected')
})
