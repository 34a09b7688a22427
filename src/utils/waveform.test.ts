import { formatDuration, resampleLevels } from './waveform'

describe('resampleLevels', () => {
  it('averages when there are more levels than bars', () => {
    expect(resampleLevels([0, 20, 40, 60], 2)).toEqual([10, 50])
  })

  it('repeats when there are fewer levels than bars', () => {
    expect(resampleLevels([10, 50], 4)).toEqual([10, 10, 50, 50])
  })

  it('gives silence for no levels', () => {
    expect(resampleLevels([], 2)).toEqual([0, 0])
  })
})

describe('formatDuration', () => {
  it.each([
    [7.9, '0:07'],
    [60, '1:00'],
  ])('formats %d seconds as %s', (seconds, expectedText) => {
    expect(formatDuration(seconds)).toBe(expectedText)
  })
})
