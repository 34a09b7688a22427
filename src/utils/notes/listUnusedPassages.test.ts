import { listUnusedPassages } from './listUnusedPassages'

it('lists the sentences that no item came from', () => {
  const text = 'Great chat 😀! Send the deck. Rate is 2.5 percent\nvegetarian'

  expect(listUnusedPassages(text, ['Send the deck'])).toEqual([
    'Great chat 😀',
    'Rate is 2.5 percent',
    'vegetarian',
  ])
})

it('lists the rest of a sentence, without the word that joins it', () => {
  const text = 'the lease thing, send the deck and maybe the refs'

  expect(listUnusedPassages(text, ['send the deck'])).toEqual(['the lease thing', 'maybe the refs'])
})

it('lists nothing for the punctuation between items', () => {
  expect(listUnusedPassages('1) quote & 2) intro. ', ['quote', 'intro'])).toEqual([])
})

it('starts a sentence at a number', () => {
  expect(listUnusedPassages('vegetarian. 2 boys.', [])).toEqual(['vegetarian', '2 boys'])
})

it('ignores a passage that the text no longer holds', () => {
  expect(listUnusedPassages('Call Sam', ['Send the deck'])).toEqual(['Call Sam'])
})
