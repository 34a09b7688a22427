// Draws the app icon, splash images and favicon into assets/, and the manifest's icons into public/.
import path from 'node:path'

import { launchChromium } from './launchChromium'

const INK = '#14211D'
const PAPER = '#F3EFE7'
const ACCENT = '#FF7A47'

type IconSpec = {
  name: string
  /** Relative to the repository. The default is assets/. */
  directory?: string
  size: number
  stroke: string
  dot?: string
  /** The mark's share of its full size. Android crops adaptive icons to the central 61%. */
  scale?: number
  background?: string
  cornerRadius?: number
}

const MANIFEST_ICON = { directory: 'public/icons', stroke: PAPER, background: INK }

const ICONS: IconSpec[] = [
  { name: 'icon', size: 1024, stroke: PAPER, background: INK },
  { name: 'favicon', size: 96, stroke: PAPER, background: INK, cornerRadius: 220, scale: 1.15 },
  { name: 'adaptive-icon', size: 1024, stroke: PAPER, scale: 0.68 },
  { name: 'monochrome-icon', size: 1024, stroke: '#FFFFFF', dot: '#FFFFFF', scale: 0.68 },
  { name: 'notification-icon', size: 96, stroke: '#FFFFFF', dot: '#FFFFFF', scale: 1.3 },
  { name: 'splash-light', size: 1024, stroke: INK },
  { name: 'splash-dark', size: 1024, stroke: PAPER },
  { ...MANIFEST_ICON, name: 'icon-192', size: 192, cornerRadius: 220 },
  { ...MANIFEST_ICON, name: 'icon-512', size: 512, cornerRadius: 220 },
  { ...MANIFEST_ICON, name: 'maskable-512', size: 512, scale: 0.9 },
]

/** The wordmark's "w" and dot. The last stroke of the "w" rises like a check mark. */
function drawIcon({ size, stroke, dot = ACCENT, scale = 1, ...tile }: IconSpec): string {
  return `
    <svg width="${size}" height="${size}" viewBox="-512 -512 1024 1024" style="display: block">
      <rect x="-512" y="-512" width="1024" height="1024" rx="${tile.cornerRadius ?? 0}"
        fill="${tile.background ?? 'none'}" />
      <g transform="scale(${scale})">
        <path d="M-292 -100 L-186 150 L-76 -70 L34 150 L176 -170" fill="none" stroke="${stroke}"
          stroke-width="104" stroke-linecap="round" stroke-linejoin="round" />
        <circle cx="262" cy="124" r="80" fill="${dot}" />
      </g>
    </svg>`
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium()
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } })
  for (const icon of ICONS) {
    await page.setContent(drawIcon(icon))
    await page.locator('svg').screenshot({
      path: path.join(__dirname, '..', icon.directory ?? 'assets', `${icon.name}.png`),
      // The App Store refuses an icon with an alpha channel.
      omitBackground: icon.name !== 'icon',
    })
  }
  await browser.close()
}

void generateIcons()
