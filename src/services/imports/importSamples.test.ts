import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import samples from '@test/fixtures/import-samples/expected.json'
import requests from '@test/fixtures/import-samples/requests.json'

import { readTableFile } from './readTableFile'

const SAMPLE_DIRECTORY = join(process.cwd(), 'test/fixtures/import-samples')
const REQUESTS: Record<string, { rows: string[][] }> = requests
const CSV_SAMPLES = Object.entries(samples).filter(([fileName]) => fileName.endsWith('.csv'))

// The server's tests import requests.json and compare the contacts with expected.json.
it.each(CSV_SAMPLES)('reads %s into its request body', async (fileName, sample) => {
  const bytes = new Uint8Array(readFileSync(join(SAMPLE_DIRECTORY, fileName)))
  const phoneRegion = 'phoneRegion' in sample ? sample.phoneRegion : 'US'

  const { rows } = await readTableFile(bytes, { phoneRegion })

  expect({ rows }).toEqual(REQUESTS[fileName])
})
