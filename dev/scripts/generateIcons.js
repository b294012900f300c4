// Renders every app icon and launch image of android/ and ios/ from the two SVG layers in icon/.
const {mkdir, writeFile} = require('node:fs/promises');
const path = require('node:path');
const {PROJECT_DIRECTORY} = require('./paths');
const {requireServerPackage} = require('./serverProject');

const sharp = requireServerPackage('sharp');

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Putokaz/Images.xcassets';

// An adaptive layer is 108 dp wide, of which a launcher shows the central 72 dp.
const LAYER_SIZE_DP = 108;
const VISIBLE_SIZE_DP = 72;
const LEGACY_ICON_SIZE_DP = 48;
const LAUNCH_LOGO_SIZE_DP = 112;
const MASTER_SCALE = 20;
const SVG_DEFAULT_DENSITY = 72;
const ROUNDED_RADIUS_RATIO = 0.225;
const CIRCLE_RADIUS_RATIO = 0.5;

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_ICON_SLOTS = [
  {idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3]},
  {idiom: 'ipad', sizes: [20, 29, 40, 76], scales: [1, 2]},
  {idiom: 'ipad', sizes: [83.5], scales: [2]},
  {idiom: 'ios-marketing', sizes: [1024], scales: [1]},
];

function renderLayer(fileName) {
  return sharp(path.join(__dirname, 'icon', fileName), {
    density: SVG_DEFAULT_DENSITY * MASTER_SCALE,
  }).toBuffer();
}

async function composeIcon(background, foreground) {
  const offset = ((LAYER_SIZE_DP - VISIBLE_SIZE_DP) / 2) * MASTER_SCALE;
  const size = VISIBLE_SIZE_DP * MASTER_SCALE;
  const layers = await sharp(background)
    .composite([{input: foreground}])
    .toBuffer();
  return sharp(layers)
    .extract({left: offset, top: offset, width: size, height: size})
    .removeAlpha()
    .toBuffer();
}

function roundCorners(icon, radiusRatio) {
  const size = VISIBLE_SIZE_DP * MASTER_SCALE;
  const mask = `<svg width="${size}" height="${size}"><rect width="${size}" height="${size}" rx="${size * radiusRatio}"/></svg>`;
  return sharp(icon)
    .ensureAlpha()
    .composite([{input: Buffer.from(mask), blend: 'dest-in'}])
    .toBuffer();
}

async function writeProjectFile(relativePath, contents) {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, contents);
}

async function writePng(relativePath, image, sizePixels) {
  const png = sharp(image).resize(sizePixels).png({compressionLevel: 9});
  await writeProjectFile(relativePath, await png.toBuffer());
}

async function writeAndroidImages(images) {
  const resources = [
    ['mipmap', 'ic_launcher', images.rounded, LEGACY_ICON_SIZE_DP],
    ['mipmap', 'ic_launcher_round', images.circle, LEGACY_ICON_SIZE_DP],
    ['mipmap', 'ic_launcher_background', images.background, LAYER_SIZE_DP],
    ['mipmap', 'ic_launcher_foreground', images.foreground, LAYER_SIZE_DP],
    ['drawable', 'launch_logo', images.rounded, LAUNCH_LOGO_SIZE_DP],
  ];
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [type, name, image, sizeDp] of resources) {
      await writePng(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        image,
        sizeDp * scale,
      );
    }
  }
}

async function writeIosImageSet(setName, image, slots) {
  const directory = `${IOS_ASSETS}/${setName}`;
  const entries = [];
  for (const {idiom, sizes, scales} of slots) {
    for (const size of sizes) {
      for (const scale of scales) {
        const filename = `${size * scale}.png`;
        await writePng(`${directory}/${filename}`, image, size * scale);
        entries.push({
          filename,
          idiom,
          scale: `${scale}x`,
          size: idiom === 'universal' ? undefined : `${size}x${size}`,
        });
      }
    }
  }
  const contents = {images: entries, info: {author: 'xcode', version: 1}};
  await writeProjectFile(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function generateIcons() {
  const background = await renderLayer('background.svg');
  const foreground = await renderLayer('signpost.svg');
  const square = await composeIcon(background, foreground);
  const rounded = await roundCorners(square, ROUNDED_RADIUS_RATIO);
  const circle = await roundCorners(square, CIRCLE_RADIUS_RATIO);

  await writeAndroidImages({background, foreground, rounded, circle});
  await writeIosImageSet('AppIcon.appiconset', square, IOS_ICON_SLOTS);
  await writeIosImageSet('LaunchLogo.imageset', rounded, [
    {idiom: 'universal', sizes: [LAUNCH_LOGO_SIZE_DP], scales: [1, 2, 3]},
  ]);
}

generateIcons();
