// Renders the app icons and the splash logo of both native projects.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { LOGO_SVG } from '../../src/theme/logo';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Splitwax/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

/** Sizes are in points. */
interface Layout {
  canvasSize: number;
  logoSize: number;
  /** The diameter of a black disc behind the logo. */
  discSize?: number;
}

const SPLASH_LOGO_SIZE = 128;
const IOS_ICON: Layout = { canvasSize: 1024, logoSize: 800 };
const IOS_SPLASH: Layout = {
  canvasSize: SPLASH_LOGO_SIZE,
  logoSize: SPLASH_LOGO_SIZE,
};
const ANDROID_SPLASH: Layout = { canvasSize: 288, logoSize: SPLASH_LOGO_SIZE };
/** A launcher masks the canvas to as little as its central 66 points. */
const ANDROID_ADAPTIVE_ICON: Layout = { canvasSize: 108, logoSize: 56 };
/** For Android 7, which has no adaptive icons. */
const ANDROID_LEGACY_ICON: Layout = {
  canvasSize: 48,
  logoSize: 35,
  discSize: 44,
};

function renderLogo(
  { canvasSize, logoSize, discSize = 0 }: Layout,
  scale = 1,
): Sharp {
  const pixelSize = canvasSize * scale;
  const margin = (canvasSize - logoSize) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${canvasSize} ${canvasSize}">
      <circle cx="50%" cy="50%" r="${discSize / 2}"/>
      <svg x="${margin}" y="${margin}" width="${logoSize}" height="${logoSize}">${LOGO_SVG}</svg>
    </svg>`;
  return sharp(Buffer.from(svg));
}

async function writeImage(relativePath: string, image: Sharp): Promise<void> {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const layouts = {
      [`mipmap-${density}/ic_launcher.png`]: ANDROID_LEGACY_ICON,
      [`mipmap-${density}/ic_launcher_foreground.png`]: ANDROID_ADAPTIVE_ICON,
      [`drawable-${density}/splash_logo.png`]: ANDROID_SPLASH,
    };
    for (const [resourcePath, layout] of Object.entries(layouts)) {
      await writeImage(
        `${ANDROID_RESOURCES}/${resourcePath}`,
        renderLogo(layout, scale),
      );
    }
  }
}

/** Xcode derives every icon size from these. The App Store refuses a main icon with an alpha channel. */
async function writeIosImages(): Promise<void> {
  const iconDirectory = `${IOS_ASSETS}/AppIcon.appiconset`;
  await writeImage(`${iconDirectory}/icon.png`, renderLogo(IOS_ICON).flatten());
  await writeImage(`${iconDirectory}/icon-dark.png`, renderLogo(IOS_ICON));
  await writeImage(
    `${iconDirectory}/icon-tinted.png`,
    renderLogo(IOS_ICON).flatten().greyscale().normalise(),
  );
  for (const scale of IOS_SCALES) {
    await writeImage(
      `${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`,
      renderLogo(IOS_SPLASH, scale),
    );
  }
}

void Promise.all([writeAndroidImages(), writeIosImages()]);
