import { buildLinkedInUrl, buildMailUrl, buildSmsUrl, buildWhatsAppUrl } from './composerUrls'

describe('buildMailUrl', () => {
  it('encodes spaces, reserved characters, line breaks and emoji', () => {
    const url = buildMailUrl(['maya@example.com'], { subject: 'Q&A?', body: 'Hi,\n50% + 🎉 #1' })

    expect(url).toBe(
      'mailto:maya@example.com?subject=Q%26A%3F&body=Hi%2C%0D%0A50%25%20%2B%20%F0%9F%8E%89%20%231',
    )
  })

  it('keeps an address from adding header fields', () => {
    expect(buildMailUrl(['a+b?bcc=x@example.com'])).toBe('mailto:a%2Bb%3Fbcc%3Dx@example.com')
  })

  it('keeps the subject on one line', () => {
    expect(buildMailUrl([], { subject: 'One\r\ntwo', body: '' })).toBe(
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
    expect(buildSmsUrl(['+12025550100'], 'Tea & cake?', platform)).toBe(expectedUrl)
  })

  it.each([
    ['ios', 'sms://open?addresses=+12025550100,+12025550101&body=Hi'],
    ['android', 'sms:+12025550100,+12025550101?body=Hi'],
  ] as const)('addresses two people on %s', (platform, expectedUrl) => {
    expect(buildSmsUrl(['+12025550100', '+12025550101'], 'Hi', platform)).toBe(expectedUrl)
  })
})

describe('buildWhatsAppUrl', () => {
  it('keeps the text from adding parameters', () => {
    expect(buildWhatsAppUrl('+12025550100', 'A&phone=1 #2\n+3')).toBe(
      'https://wa.me/12025550100?text=A%26phone%3D1%20%232%0A%2B3',
    )
  })

  it('lets the user choose the chat when there is no number', () => {
    expect(buildWhatsAppUrl(null, 'Hi')).toBe('https://wa.me/?text=Hi')
  })

  it('drops half an emoji and keeps a whole one', () => {
    expect(buildWhatsAppUrl(null, '🎉\uD83C')).toBe('https://wa.me/?text=%F0%9F%8E%89')
  })
})

describe('buildLinkedInUrl', () => {
  it.each([null, 'javascript:alert(1)'])('searches by name when profileUrl is %s', (profileUrl) => {
    expect(buildLinkedInUrl({ name: 'Tom & Anna', profileUrl })).toBe(
      'https://www.linkedin.com/search/results/people/?keywords=Tom%20%26%20Anna',
    )
  })
})
