import { foldSearchText } from './foldSearchText'

it.each([
  ['Zoë MÜLLER', 'zoe muller'],
  ['Łukasz Østergård', 'lukasz ostergard'],
  ['Weiß', 'weiss'],
  ['İpek Yıldız', 'ipek yildiz'],
  ['Nguyễn Đức', 'nguyen duc'],
  ['O’Brien', "o'brien"],
  ['ΝΊΚΟΣ', 'νικοσ'],
  ['李娜', '李娜'],
])('folds %s to %s', (text, expected) => {
  expect(foldSearchText(text)).toBe(expected)
})
