import { chromium } from '@playwright/test';

import { THEMES } from '@/theme/themes';

import { getChromiumLaunchOptions } from './getChromiumLaunchOptions';

const SIZE_PX = 1024;
const BLADE_COUNT = 6;
const { accent } = THEMES.dark.colors;
const SKY =
  '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#1B2560"/><stop offset=".55" stop-color="#5B3F86"/><stop offset="1" stop-color="#D9705A"/></linearGradient>';

/** The mark: an iris that sets below the horizon like the sun. Its radius is 100 units before `scale`. */
function drawMark(color: string, scale: number): string {
  const bladeEdges = Array.from(
    { length: BLADE_COUNT },
    (_, index) => `<path d="M-21 -36H130" transform="rotate(${(index * 360) / BLADE_COUNT + 12})"/>`,
  );
  return `
    <mask id="iris">
      <circle r="100" fill="#fff"/>
      <polygon points="-21,-36 21,-36 42,0 21,36 -21,36 -42,0" transform="rotate(12)"/>
      <g stroke="#000" stroke-width="7">${bladeEdges.join('')}</g>
      <rect x="-110" y="66" width="220" height="60"/>
    </mask>
    <g transform="scale(${scale}) translate(0 -4)" fill="${color}">
      <circle r="100" mask="url(#iris)"/>
      <rect x="-104" y="75" width="208" height="12" rx="6"/>
      <rect x="-56" y="97" width="112" height="12" rx="6"/>
    </g>`;
}

const SKY_BACKGROUND = `${SKY}<rect x="-512" y="-512" width="1024" height="1024" fill="url(#sky)"/>`;

/** Android masks an adaptive icon to its central 61 %. */
const IMAGES = {
  icon: SKY_BACKGROUND + drawMark(accent, 3.1),
  'adaptive-icon': drawMark(accent, 2.2),
  'adaptive-icon-background': SKY_BACKGROUND,
  'monochrome-icon': drawMark('#fff', 2.2),
  'notification-icon': drawMark('#fff', 4.4),
  'splash-icon': drawMark(accent, 3.6),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [name, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="-512 -512 1024 1024">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
