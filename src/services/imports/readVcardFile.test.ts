import { strToU8 } from 'fflate'

import { readVcardFile } from './readVcardFile'

it('drops a photo with its folded lines and keeps other folded lines', () => {
  const text = 'BEGIN:VCARD\r\nPHOTO;ENCODING=b:AAAA\r\n BBBB\r\nFN:Ann\r\n  Lee\r\nEND:VCARD'

  expect(readVcardFile(strToU8(text))).toBe('BEGIN:VCARD\nFN:Ann\n  Lee\nEND:VCARD')
})
