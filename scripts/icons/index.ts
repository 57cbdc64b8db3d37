// Draws assets/images. It needs Chromium.
import { chromium } from '@playwright/test';
import { BOARD, LIGHT } from '@/constants/palette';
import { getLaunchOptions } from '../chromium';
import { command } from '../command';
import { sundial } from './sundial';

/** Android masks an adaptive icon to as little as its middle 61%. */
const ADAPTIVE_ROOM = 172;

const ICONS = [
  { name: 'icon', size: 1024, ground: LIGHT.board, art: sundial(116, BOARD.gold, BOARD.next) },
  { name: 'adaptive-icon', size: 1024, art: sundial(ADAPTIVE_ROOM, BOARD.gold, BOARD.next) },
  { name: 'monochrome-icon', size: 1024, art: sundial(ADAPTIVE_ROOM, BOARD.text, BOARD.text) },
  { name: 'notification-icon', size: 96, art: sundial(92, BOARD.text, BOARD.text) },
];

void command(async () => {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, ground = 'none', art } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0;display:grid;background:${ground}">${art}`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: ground === 'none' });
  }
  await browser.close();
});
