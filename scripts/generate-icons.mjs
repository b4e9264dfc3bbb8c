// Draws the app icons, the splash logo and the notification icon from the logo's outline.
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

// These match src/components/Logo.tsx and the theme's `header` colour, on a 48-unit grid.
const DROP_PATH =
  'M24 2C17 11 8 20.5 8 30a16 16 0 0 0 32 0C40 20.5 31 11 24 2Z';
const CHECK_PATH = 'm16.5 30 5.5 5.5L32 24.5';
const GRID_SIZE = 48;
const BACKGROUND_COLOR = '#007B8E';

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Aclara/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SPLASH_LOGO_SIZE = 112;

/** The check mark is a hole, since Android tints some icons and keeps only their alpha. */
function drawSvg({size, logoSize, cornerRadius}, scale) {
  const offset = (size - logoSize) / 2;
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${BACKGROUND_COLOR}"/>`;
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"
        width="${size * scale}" height="${size * scale}">
      ${background}
      <g transform="translate(${offset} ${offset}) scale(${
    logoSize / GRID_SIZE
  })">
        <mask id="check">
          <path d="${DROP_PATH}" fill="white"/>
          <path d="${CHECK_PATH}" fill="none" stroke="black" stroke-width="4"
              stroke-linecap="round" stroke-linejoin="round"/>
        </mask>
        <rect width="${GRID_SIZE}" height="${GRID_SIZE}" fill="white" mask="url(#check)"/>
      </g>
    </svg>`);
}

async function writeImage(relativePath, image) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, await image.png({compressionLevel: 9}).toBuffer());
}

// Sizes are in density-independent pixels.
const ANDROID_IMAGES = {
  'mipmap/ic_launcher': {size: 48, logoSize: 32, cornerRadius: 10},
  'mipmap/ic_launcher_round': {size: 48, logoSize: 30, cornerRadius: 24},
  'mipmap/ic_launcher_foreground': {size: 108, logoSize: 48},
  'drawable/ic_notification': {size: 24, logoSize: 24},
  'drawable/bootsplash_logo': {size: 288, logoSize: SPLASH_LOGO_SIZE},
};

for (const [resource, layout] of Object.entries(ANDROID_IMAGES)) {
  const [type, name] = resource.split('/');
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await writeImage(
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      sharp(drawSvg(layout, scale)),
    );
  }
}

// The App Store refuses an icon with an alpha channel.
await writeImage(
  `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  sharp(drawSvg({size: 1024, logoSize: 680, cornerRadius: 0}, 1)).removeAlpha(),
);
for (const scale of [2, 3]) {
  await writeImage(
    `${IOS_ASSETS}/BootSplashLogo.imageset/logo@${scale}x.png`,
    sharp(drawSvg({size: SPLASH_LOGO_SIZE, logoSize: SPLASH_LOGO_SIZE}, scale)),
  );
}
