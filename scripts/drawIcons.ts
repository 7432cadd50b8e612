import {mkdirSync, writeFileSync} from 'node:fs';
import type {Page} from 'playwright-core';
import {brand, navyColors} from '../theme/colors';
import {MARK_PATH} from '../theme/mark';
import {launchChromium} from './chromium';

const GRID = 48;
const IN_APP_POINTS = 96;
const LAUNCH_POINTS = 144;
const IOS_ASSETS = 'ios/Dittybox/Images.xcassets';
const ANDROID_DRAWABLES = 'android/app/src/main/res/drawable';
const PLAY_IMAGES = 'fastlane/metadata/android/en-GB/images';

interface ImageFile {
  path: string;
  width: number;
  height: number;
  markSize: number;
  background: string;
}

const storeIcon = (path: string, size: number): ImageFile => ({
  path,
  width: size,
  height: size,
  markSize: size * 0.84,
  background: brand.navy,
});

const markAtEachScale = (name: string, points: number): ImageFile[] =>
  [1, 2, 3].map(scale => ({
    path: scale === 1 ? `${name}.png` : `${name}@${scale}x.png`,
    width: points * scale,
    height: points * scale,
    markSize: points * scale,
    background: 'transparent',
  }));

const pictures: ImageFile[] = [
  ...markAtEachScale('components/mark', IN_APP_POINTS),
  ...markAtEachScale(`${IOS_ASSETS}/Mark.imageset/mark`, LAUNCH_POINTS),
  storeIcon(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, 1024),
  storeIcon(`${PLAY_IMAGES}/icon.png`, 512),
  {
    path: `${PLAY_IMAGES}/featureGraphic.png`,
    width: 1024,
    height: 500,
    markSize: 384,
    background: `radial-gradient(circle, ${navyColors.divider}, ${brand.navy} 70%)`,
  },
];

// Chromium leaves the alpha channel out of an opaque picture, as Apple demands.
const drawPicture = async (page: Page, picture: ImageFile): Promise<void> => {
  const {path, width, height, markSize, background} = picture;
  await page.setViewportSize({width, height});
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg width="${markSize}" height="${markSize}" viewBox="0 0 ${GRID} ${GRID}">
        <path d="${MARK_PATH}" fill="${brand.brass}" fill-rule="evenodd" />
      </svg>
    </body>`);
  await page.screenshot({path, omitBackground: background === 'transparent'});
};

interface Drawable {
  name: string;
  dp: number;
  /** Around the mark's grid, in the grid's units. */
  margin: number;
  color: string;
}

const drawables: Drawable[] = [
  // A launcher may mask away all but the middle 66 dp circle.
  {name: 'ic_launcher_foreground', dp: 108, margin: 19, color: brand.brass},
  {name: 'ic_notification', dp: 24, margin: -3, color: brand.onNavy},
];

const writeDrawable = ({name, dp, margin, color}: Drawable): void =>
  writeFileSync(
    `${ANDROID_DRAWABLES}/${name}.xml`,
    `<!-- Written by "npm run icons" from theme/mark.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${GRID + 2 * margin}"
    android:viewportHeight="${GRID + 2 * margin}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path
            android:fillColor="${color}"
            android:fillType="evenOdd"
            android:pathData="${MARK_PATH}" />
    </group>
</vector>
`,
  );

const main = async (): Promise<void> => {
  mkdirSync(ANDROID_DRAWABLES, {recursive: true});
  drawables.forEach(writeDrawable);

  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const picture of pictures) {
      await drawPicture(page, picture);
    }
  } finally {
    await browser.close();
  }
};

main();
