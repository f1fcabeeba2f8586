import { readFile } from 'node:fs/promises';
import { fixedColors } from '../../src/config/theme';
import { renderSvg, writePalettePng } from './png';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Dawuro/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

/** The side of the `viewBox` of logo.svg, and of the logo on the splash screen. */
const LOGO_SIZE = 96;
const LEGACY_ICON_DP = 48;
const ADAPTIVE_ICON_DP = 108;
const ADAPTIVE_ICON_VISIBLE_DP = 72;
const SPLASH_CANVAS_DP = 288;
const APP_STORE_ICON_PX = 1024;

function centerSvgOnCanvas(svg: string, canvasSize: number): string {
  const origin = (LOGO_SIZE - canvasSize) / 2;
  const viewBox = `${origin} ${origin} ${canvasSize} ${canvasSize}`;
  return svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`);
}

async function generateAndroidIcons(logo: string): Promise<void> {
  const foreground = centerSvgOnCanvas(
    logo.replace(/<rect [^>]*\/>/, ''),
    (LOGO_SIZE * ADAPTIVE_ICON_DP) / ADAPTIVE_ICON_VISIBLE_DP,
  );
  const splash = centerSvgOnCanvas(logo, SPLASH_CANVAS_DP);
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePalettePng(
      renderSvg(logo, LEGACY_ICON_DP * scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    );
    await writePalettePng(
      renderSvg(foreground, ADAPTIVE_ICON_DP * scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    );
    await writePalettePng(
      renderSvg(splash, SPLASH_CANVAS_DP * scale),
      `${ANDROID_RESOURCES}/drawable-${density}/bootsplash_logo.png`,
    );
  }
}

async function generateIosIcons(logo: string): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await renderSvg(logo, APP_STORE_ICON_PX)
    .flatten({ background: fixedColors.primary })
    .toFile(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`);
  for (const scale of IOS_SCALES) {
    await writePalettePng(
      renderSvg(logo, LOGO_SIZE * scale),
      `${IOS_ASSETS}/BootSplashLogo.imageset/logo@${scale}x.png`,
    );
  }
}

export async function generateAppIcons(): Promise<void> {
  const logo = await readFile('dev/images/logo.svg', 'utf8');
  await generateAndroidIcons(logo);
  await generateIosIcons(logo);
}
