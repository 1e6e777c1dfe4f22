// Renders src/assets/icon/*.svg to the icon and launch images of both phone projects.
import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const ANDROID_RESOURCES = `${ROOT_DIRECTORY}android/app/src/main/res`;
const IOS_ASSETS = `${ROOT_DIRECTORY}ios/Ridgebook/Images.xcassets`;

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ICON_SIZES_PX = [40, 58, 60, 80, 87, 120, 180, 1024];
const LAUNCH_MARK_SIZE_PT = 288;

/** Both layers, cropped to the central two thirds as an Android launcher crops them. */
const CROPPED_ICON = { layers: ['background', 'foreground'], zoom: 1.5 };

function listAndroidIcons() {
  return Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => {
    const prefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    const legacyIcon = {
      ...CROPPED_ICON,
      sizePx: 48 * scale,
      marginPx: 2 * scale,
    };
    return [
      { ...legacyIcon, path: `${prefix}.png`, cornerRadius: '20%' },
      { ...legacyIcon, path: `${prefix}_round.png`, cornerRadius: '50%' },
      ...['background', 'foreground', 'monochrome'].map(layer => ({
        path: `${prefix}_${layer}.png`,
        layers: [layer],
        sizePx: 108 * scale,
      })),
    ];
  });
}

/** The App Store rejects an icon with an alpha channel. */
function listIosIcons() {
  return IOS_ICON_SIZES_PX.map(sizePx => ({
    ...CROPPED_ICON,
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon-${sizePx}.png`,
    sizePx,
    isOpaque: true,
  }));
}

function listLaunchMarks() {
  const imageSet = `${IOS_ASSETS}/LaunchMark.imageset`;
  return [
    [`${ANDROID_RESOURCES}/drawable-xxhdpi/launch_mark.png`, 'light', 3],
    [`${ANDROID_RESOURCES}/drawable-night-xxhdpi/launch_mark.png`, 'dark', 3],
    [`${imageSet}/light@2x.png`, 'light', 2],
    [`${imageSet}/light@3x.png`, 'light', 3],
    [`${imageSet}/dark@2x.png`, 'dark', 2],
    [`${imageSet}/dark@3x.png`, 'dark', 3],
  ].map(([path, colorScheme, scale]) => ({
    path,
    layers: ['launch-mark'],
    sizePx: LAUNCH_MARK_SIZE_PT * scale,
    colorScheme,
  }));
}

function createHtml({ layers, zoom = 1, marginPx = 0, cornerRadius = '0' }) {
  const svgElements = layers.map(layer =>
    readFileSync(`${ROOT_DIRECTORY}src/assets/icon/${layer}.svg`, 'utf8'),
  );
  return `
    <style>
      div { position: fixed; inset: ${marginPx}px; overflow: hidden; border-radius: ${cornerRadius}; }
      div > svg { position: absolute; width: 100%; height: 100%; scale: ${zoom}; }
    </style>
    <div>${svgElements.join('')}</div>`;
}

async function renderImage(page, image) {
  await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
  await page.emulateMedia({ colorScheme: image.colorScheme ?? 'light' });
  await page.setContent(createHtml(image));
  await page.screenshot({ path: image.path, omitBackground: !image.isOpaque });
}

async function generateIcons() {
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ??
      execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  });
  const page = await browser.newPage();
  const images = [
    ...listAndroidIcons(),
    ...listIosIcons(),
    ...listLaunchMarks(),
  ];
  for (const image of images) {
    await renderImage(page, image);
  }
  await browser.close();
}

generateIcons();
