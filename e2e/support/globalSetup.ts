import { execFileSync } from 'node:child_process'
import { mkdirSync } from 'node:fs'
import path from 'node:path'

import { exportWebClient } from './exportWebClient'
import { REPOSITORY_ROOT } from './backend'

/** Chromium plays this file in a loop as its microphone. */
export const SPEECH_PATH = path.join(REPOSITORY_ROOT, 'test-results', 'speech.wav')

export default function setUpSuite(): void {
  exportWebClient()
  mkdirSync(path.dirname(SPEECH_PATH), { recursive: true })
  execFileSync('flite', [
    '-voice',
    'rms',
    '-t',
    'Call back Friday about pricing.',
    '-o',
    SPEECH_PATH,
  ])
}
