import { formatTranscript } from './formatTranscript'

it.each([
  ["call back friday i'll send it", "Call back Friday I'll send it"],
  ['CALL BACK. SHE MAY SIGN', 'Call back. She may sign'],
  ['Ask IBM. iPhone app is late', 'Ask IBM. iPhone app is late'],
])('shows the recording %j as %j', (transcript, expectedText) => {
  expect(formatTranscript({ transcript, durationSec: 5 })).toBe(expectedText)
})

it('leaves typed text unchanged', () => {
  expect(formatTranscript({ transcript: 'call friday', durationSec: null })).toBe('call friday')
})
