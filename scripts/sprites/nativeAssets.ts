import {PNG} from 'pngjs';
import {renderDensities} from './appAssets';
import {createGrid, getSize, TRANSPARENT, type Grid} from './grid';
import type {OutputFile} from './outputs';
import {drawLayer, fillRectangle, renderGrid} from './raster';
import {ICON_KEY, type Palette, type Sources} from './sources';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Dotory/Images.xcassets';

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
// Equal to launcher_background in values/launcher_colors.xml.
const BACKGROUND_COLOR = '#1976d2';
const WHITE_PALETTE = {[ICON_KEY]: '#ffffff'};
const SPLASH_POINTS_PER_PIXEL = 6;

export function createNativeAssets(sources: Sources): OutputFile[] {
  const logo = sources.scenes.get('logo')?.grid;
  const glyph = sources.icons.get('acorn');
  if (!logo || !glyph) {
    throw new Error(
      'The native images require art/scenes/logo.json and art/icons/acorn.txt',
    );
  }
  return [
    ...createAndroidImages(logo, glyph, sources.palette),
    ...createIosImages(logo, sources.palette),
  ];
}

function createAndroidImages(
  logo: Grid,
  glyph: Grid,
  palette: Palette,
): OutputFile[] {
  return Object.entries(ANDROID_DENSITIES).flatMap(([qualifier, density]) => {
    const legacySize = 48 * density;
    const legacyScale = Math.floor(1.5 * density);
    const adaptiveSize = 108 * density;
    // Keeps the logo inside the 66 dp circle that no launcher mask clips.
    const adaptiveScale = Math.round(2.25 * density);
    const images = {
      [`mipmap-${qualifier}/ic_launcher`]: drawCentered(
        renderSquare(legacySize),
        logo,
        palette,
        legacyScale,
      ),
      [`mipmap-${qualifier}/ic_launcher_round`]: drawCentered(
        renderCircle(legacySize),
        logo,
        palette,
        legacyScale,
      ),
      [`mipmap-${qualifier}/ic_launcher_foreground`]: drawCentered(
        new PNG({width: adaptiveSize, height: adaptiveSize}),
        logo,
        palette,
        adaptiveScale,
      ),
      [`mipmap-${qualifier}/ic_launcher_monochrome`]: drawCentered(
        new PNG({width: adaptiveSize, height: adaptiveSize}),
        glyph,
        WHITE_PALETTE,
        4 * density,
      ),
      [`drawable-${qualifier}/ic_notification`]: renderGrid(
        glyph,
        WHITE_PALETTE,
        2 * density,
      ),
      [`drawable-${qualifier}/splashscreen_logo`]: renderGrid(
        logo,
        palette,
        SPLASH_POINTS_PER_PIXEL * density,
      ),
    };
    return Object.entries(images).map(([name, image]) => ({
      filePath: `${ANDROID_DIRECTORY}/${name}.png`,
      image,
    }));
  });
}

function createIosImages(logo: Grid, palette: Palette): OutputFile[] {
  return [
    {
      filePath: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
      image: drawCentered(renderSquare(1024), logo, palette, 34),
      // App Store Connect rejects an icon with an alpha channel.
      omitAlpha: true,
    },
    ...renderDensities(
      `${IOS_DIRECTORY}/SplashScreenLogo.imageset/SplashScreenLogo`,
      logo,
      palette,
      SPLASH_POINTS_PER_PIXEL,
    ),
  ];
}

function renderSquare(size: number): PNG {
  const image = new PNG({width: size, height: size});
  fillRectangle(
    image,
    {x: 0, y: 0, width: size, height: size},
    BACKGROUND_COLOR,
  );
  return image;
}

function renderCircle(diameter: number): PNG {
  const center = (diameter - 1) / 2;
  const grid = createGrid({width: diameter, height: diameter}, (x, y) =>
    Math.hypot(x - center, y - center) <= diameter / 2 ? ICON_KEY : TRANSPARENT,
  );
  return renderGrid(grid, {[ICON_KEY]: BACKGROUND_COLOR}, 1);
}

function drawCentered(
  image: PNG,
  grid: Grid,
  palette: Palette,
  scale: number,
): PNG {
  const {width, height} = getSize(grid);
  const x = Math.floor((image.width - width * scale) / 2);
  const y = Math.floor((image.height - height * scale) / 2);
  drawLayer(image, {grid, x, y}, palette, scale);
  return image;
}
