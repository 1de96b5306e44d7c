/** Draws the launcher icons and launch images of both native projects from src/Themes/mark.js. */

import fs from 'fs';
import { chromium } from '@playwright/test';
import { getChromiumOptions } from '../dev/chromium';
import { lightColors } from '../src/Themes/colors';
import { MARK } from '../src/Themes/mark';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Tussock/Images.xcassets';
const ANDROID_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
// An adaptive icon's mask can hide the outer third of its canvas.
const ADAPTIVE_CANVAS_SIZE = 156;

const buildSvg = ({
  margin,
  cornerRadius,
  background = lightColors.header,
}) => {
  const size = MARK.size + 2 * margin;
  return `<svg viewBox="0 0 ${size} ${size}" style="position: fixed; inset: 0">
    <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${background}" />
    <path d="${MARK.path}" transform="translate(${margin} ${margin})" fill="none"
      stroke="${lightColors.onHeader}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round" />
  </svg>`;
};

const buildVectorDrawable = () => {
  const margin = (ADAPTIVE_CANVAS_SIZE - MARK.size) / 2;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${ADAPTIVE_CANVAS_SIZE}"
    android:viewportHeight="${ADAPTIVE_CANVAS_SIZE}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path
            android:pathData="${MARK.path}"
            android:strokeColor="${lightColors.onHeader}"
            android:strokeLineCap="round"
            android:strokeWidth="${MARK.strokeWidth}" />
    </group>
</vector>
`;
};

const IMAGES = [
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    margin: 20,
    cornerRadius: 0,
  },
  {
    path: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark.png`,
    size: 288,
    margin: 0,
    cornerRadius: 0,
    background: 'none',
  },
  ...Object.entries(ANDROID_ICON_SIZES).flatMap(([density, size]) => [
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      size,
      margin: 20,
      cornerRadius: '20%',
    },
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_round.png`,
      size,
      margin: 22,
      cornerRadius: '50%',
    },
  ]),
];

const generateIcons = async () => {
  fs.writeFileSync(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    buildVectorDrawable(),
  );
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.size, height: image.size });
    await page.setContent(buildSvg(image));
    await page.screenshot({ path: image.path, omitBackground: true });
  }
  await browser.close();
};

generateIcons();
