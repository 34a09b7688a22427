import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import requests from '@test/fixtures/import-samples/requests.json'

import { readTableFile } from './readTableFile'
import { readVcardFile } from './readVcardFile'

const SAMPLE_DIRECTORY = join(process.cwd(), 'test/fixtures/import-samples')

// The server's tests import requests.json and compare the contacts with expected.json.
it.each(Object.entries(requests))('reads %s into its request body', (fileName, expectedBody) => {
  const bytes = new Uint8Array(readFileSync(join(SAMPLE_DIRECTORY, fileName)))

  const body = fileName.endsWith('.vcf')
    ? { vcardText: readVcardFile(bytes) }
    : { rows: readTableFile(bytes) }

  expect(body).toEqual(expectedBody)
})
