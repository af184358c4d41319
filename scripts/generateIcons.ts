/** Renders assets/icon.svg to the app icons and launch images of both platforms. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';
import { launchBrowser } from '../test/browser/helpers/browser';
import { readProjectFile, resolveProjectPath } from './projectFiles';

const IOS_ASSET_DIRECTORY = 'ios/Chalkwhistle/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_ICON_SIZE = 144;
const PNG_COLOR_TYPE_RGB = 2;

// CSS that selects the layers and the shape of a variant.
const BACKGROUND_ONLY = '#foreground { display: none }';
const FOREGROUND_ONLY = '#background { display: none }';
const CIRCLE = 'svg { border-radius: 50% }';
const ROUNDED_SQUARE = 'svg { border-radius: 22% }';
const GREYSCALE_ON_BLACK = `${FOREGROUND_ONLY} svg { background: #000; filter: grayscale(1) }`;
/** A launcher shows the central 72 dp of an adaptive icon's 108 dp layer. */
const ADAPTIVE_LAYER = 'svg { overflow: visible; transform: scale(calc(72 / 108)) }';

interface IconVariant {
  outputPath: string;
  sizePx: number;
  css: string;
  convertPng?: (png: Buffer) => Buffer;
}

/** App Store Connect rejects an app icon that has an alpha channel. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

/** Android tints a monochrome icon by its alpha channel, so the dark outlines become gaps. */
function convertToAlphaMask(png: Buffer): Buffer {
  const image = PNG.sync.read(png);
  for (let offset = 0; offset < image.data.length; offset += 4) {
    const red = image.data.readUInt8(offset);
    const alpha = image.data.readUInt8(offset + 3);
    const coverage = Math.max(0, (red - 32) / (255 - 32));
    image.data.set([255, 255, 255, Math.round(alpha * coverage)], offset);
  }
  return PNG.sync.write(image);
}

function listIosVariants(): IconVariant[] {
  const iconDirectory = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset`;
  return [
    {
      outputPath: `${iconDirectory}/AppIcon.png`,
      sizePx: 1024,
      css: '',
      convertPng: removeAlphaChannel,
    },
    { outputPath: `${iconDirectory}/AppIconDark.png`, sizePx: 1024, css: FOREGROUND_ONLY },
    { outputPath: `${iconDirectory}/AppIconTinted.png`, sizePx: 1024, css: GREYSCALE_ON_BLACK },
    ...[2, 3].map(scale => ({
      outputPath: `${IOS_ASSET_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      sizePx: LAUNCH_ICON_SIZE * scale,
      css: CIRCLE,
    })),
  ];
}

function listAndroidVariants([density, scale]: [string, number]): IconVariant[] {
  const iconPath = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher`;
  const legacySizePx = 48 * scale;
  const layerSizePx = 108 * scale;
  return [
    { outputPath: `${iconPath}.png`, sizePx: legacySizePx, css: ROUNDED_SQUARE },
    { outputPath: `${iconPath}_round.png`, sizePx: legacySizePx, css: CIRCLE },
    {
      outputPath: `${iconPath}_background.png`,
      sizePx: layerSizePx,
      css: ADAPTIVE_LAYER + BACKGROUND_ONLY,
    },
    {
      outputPath: `${iconPath}_foreground.png`,
      sizePx: layerSizePx,
      css: ADAPTIVE_LAYER + FOREGROUND_ONLY,
    },
    {
      outputPath: `${iconPath}_monochrome.png`,
      sizePx: layerSizePx,
      css: ADAPTIVE_LAYER + FOREGROUND_ONLY,
      convertPng: convertToAlphaMask,
    },
    {
      outputPath: `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/launch_icon.png`,
      sizePx: LAUNCH_ICON_SIZE * scale,
      css: CIRCLE,
    },
  ];
}

async function writeVariant(page: Page, variant: IconVariant): Promise<void> {
  await page.setViewportSize({ width: variant.sizePx, height: variant.sizePx });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${variant.css}</style>
    ${readProjectFile('assets/icon.svg')}`,
  );
  const png = await page.screenshot({ omitBackground: true });
  const outputPath = resolveProjectPath(variant.outputPath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, variant.convertPng?.(png) ?? png);
}

async function generateIcons(): Promise<void> {
  const variants = [
    ...listIosVariants(),
    ...Object.entries(ANDROID_SCALES_BY_DENSITY).flatMap(listAndroidVariants),
  ];
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    for (const variant of variants) {
      await writeVariant(page, variant);
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${variants.length} images.`);
}

generateIcons();
