// Renders assets/icon/*.svg into the icons and launch logos of ios/ and android/.
const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {findChromium} = require('./chromium');

const PROJECT_ROOT = path.join(__dirname, '..');
const IOS_ASSETS = 'ios/Memoniwa/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// The sources share Android's adaptive icon canvas: 108 units wide, of which
// a launcher shows the central 72. `viewSize` is the width that an image shows.
const CANVAS_SIZE = 108;
const VISIBLE_SIZE = 72;
const ICON = {layers: ['background', 'foreground'], viewSize: VISIBLE_SIZE};
const ROUND_ICON = {...ICON, isRound: true};

function listAndroidImages([density, scale]) {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_RESOURCES}/drawable-${density}`;
  return [
    ...['background', 'foreground', 'monochrome'].map(layer => ({
      outputPath: `${mipmapDirectory}/ic_launcher_${layer}.png`,
      layers: [layer],
      viewSize: CANVAS_SIZE,
      pixelSize: 108 * scale,
    })),
    // Android 7 has no adaptive icons.
    {
      ...ROUND_ICON,
      outputPath: `${mipmapDirectory}/ic_launcher.png`,
      pixelSize: 48 * scale,
    },
    // The splash screen takes a 288 dp image; the logo fills half of its width.
    {
      ...ROUND_ICON,
      outputPath: `${drawableDirectory}/launch_logo.png`,
      viewSize: 2 * VISIBLE_SIZE,
      pixelSize: 288 * scale,
    },
    {
      outputPath: `${drawableDirectory}/ic_notification.png`,
      layers: ['monochrome'],
      viewSize: 66,
      pixelSize: 24 * scale,
    },
  ];
}

const IMAGES = [
  {
    ...ICON,
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    pixelSize: 1024,
  },
  ...[2, 3].map(scale => ({
    ...ROUND_ICON,
    outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`,
    pixelSize: 144 * scale,
  })),
  ...Object.entries(ANDROID_SCALES).flatMap(listAndroidImages),
  {...ICON, outputPath: 'assets/icon/play_store.png', pixelSize: 512},
];

function readLayer(name) {
  const layerPath = path.join(PROJECT_ROOT, 'assets/icon', `${name}.svg`);
  return fs.readFileSync(layerPath, 'utf8');
}

function buildHtml({layers, viewSize, isRound}) {
  const center = CANVAS_SIZE / 2;
  const origin = center - viewSize / 2;
  return `
    <body style="margin: 0">
      <svg viewBox="${origin} ${origin} ${viewSize} ${viewSize}" display="block">
        <clipPath id="round">
          <circle cx="${center}" cy="${center}" r="${VISIBLE_SIZE / 2}" />
        </clipPath>
        <g clip-path="${isRound ? 'url(#round)' : 'none'}">
          ${layers.map(readLayer).join('')}
        </g>
      </svg>
    </body>`;
}

async function renderImages() {
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      const {outputPath, pixelSize} = image;
      await page.setViewportSize({width: pixelSize, height: pixelSize});
      await page.setContent(buildHtml(image));
      // The App Store refuses an icon that has an alpha channel.
      const isOpaque = image.layers.includes('background') && !image.isRound;
      await page.screenshot({
        path: path.join(PROJECT_ROOT, outputPath),
        omitBackground: !isOpaque,
      });
    }
  } finally {
    await browser.close();
  }
  console.log(`Rendered ${IMAGES.length} images.`);
}

renderImages();
