import { splitFileName, toSafeFileName } from './fileNames'

describe('splitFileName', () => {
  it.each([
    ['Deck.pdf', 'Deck', '.pdf'],
    ['Rates v2.1.xlsx', 'Rates v2.1', '.xlsx'],
    ['Notes', 'Notes', ''],
    ['.profile', '.profile', ''],
    ['Acme Inc. proposal', 'Acme Inc. proposal', ''],
  ])('splits %s', (name, baseName, extension) => {
    expect(splitFileName(name)).toEqual({ baseName, extension })
  })
})

describe('toSafeFileName', () => {
  it.each([
    ['Présentation 2027 #1.pdf', 'Présentation 2027 #1.pdf'],
    ['Q1/Q2: plan?.pdf', 'Q1-Q2- plan-.pdf'],
    ['../deck.pdf', '-deck.pdf'],
    ['..', 'file'],
  ])('turns %s into %s', (name, expectedName) => {
    expect(toSafeFileName(name)).toBe(expectedName)
  })

  it('shortens a long name by whole characters and keeps its extension', () => {
    expect(toSafeFileName(`${'資'.repeat(200)}.pdf`)).toBe(`${'資'.repeat(80)}.pdf`)
  })
})
