import { chromium } from '@playwright/test';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { getLaunchOptions } from '../e2e/support/chromium';

const IMAGE_SIZE = 1024;

interface IconStyle {
  background: string;
  plateColor: string;
  barColor: string;
  scale: number;
}

const ON_DARK = {
  background: 'none',
  plateColor: DARK_COLORS.text,
  barColor: DARK_COLORS.accentText
};

// Android masks the adaptive icon and the splash image to a circle of 2/3 their size.
const ICONS: Record<string, IconStyle> = {
  icon: { ...ON_DARK, background: DARK_COLORS.background, scale: 1 },
  'adaptive-icon': { ...ON_DARK, scale: 0.66 },
  'monochrome-icon': {
    background: 'none',
    plateColor: '#fff',
    barColor: '#fff',
    scale: 0.66
  },
  'splash-dark': { ...ON_DARK, scale: 0.9 },
  'splash-light': {
    background: 'none',
    plateColor: LIGHT_COLORS.text,
    barColor: LIGHT_COLORS.accent,
    scale: 0.9
  }
};

/** The mark is a plate opened into a C, with a loaded bar running out of it. */
function drawIcon({
  background,
  plateColor,
  barColor,
  scale
}: IconStyle): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024" style="position:fixed;inset:0">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}" />
    <g transform="scale(${scale}) translate(-8 0)">
      <path d="M 140 -214 A 256 256 0 1 0 140 214" fill="none" stroke="${plateColor}" stroke-width="140" />
      <g fill="${barColor}">
        <rect x="-84" y="-30" width="436" height="60" rx="30" />
        <rect x="132" y="-136" width="84" height="272" rx="26" />
        <rect x="232" y="-92" width="60" height="184" rx="22" />
      </g>
    </g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE }
  });

  for (const [name, style] of Object.entries(ICONS)) {
    await page.setContent(drawIcon(style));
    await page.screenshot({
      path: `assets/${name}.png`,
      omitBackground: style.background === 'none'
    });
  }

  await browser.close();
}

void generateIcons();
