import { buildMailUrl, buildSmsUrl } from './composerUrls'

describe('buildMailUrl', () => {
  it('encodes spaces, reserved characters, line breaks and emoji', () => {
    const url = buildMailUrl('maya@example.com', { subject: 'Q&A?', body: 'Hi,\n50% + 🎉 #1' })

    expect(url).toBe(
      'mailto:maya@example.com?subject=Q%26A%3F&body=Hi%2C%0D%0A50%25%20%2B%20%F0%9F%8E%89%20%231',
    )
  })

  it('keeps an address from adding header fields', () => {
    expect(buildMailUrl('a+b?bcc=x@example.com')).toBe('mailto:a%2Bb%3Fbcc%3Dx@example.com')
  })

  it('keeps the subject on one line', () => {
    expect(buildMailUrl(null, { subject: 'One\r\ntwo', body: '' })).toBe(
      'mailto:?subject=One%20two&body=',
    )
  })
})

describe('buildSmsUrl', () => {
  it.each([
    ['ios', 'sms:+12025550100&body=Tea%20%26%20cake%3F'],
    ['android', 'sms:+12025550100?body=Tea%20%26%20cake%3F'],
    ['web', 'sms:+12025550100?body=Tea%20%26%20cake%3F'],
  ] as const)('uses the separator of %s', (platform, expectedUrl) => {
    expect(buildSmsUrl('+12025550100', 'Tea & cake?', platform)).toBe(expectedUrl)
  })
})
