// Renders the pictures of docs/creatures.md from the app's sprite components.
const path = require('node:path');
const {chromium} = require('@playwright/test');
const esbuild = require('esbuild');
const {findChromium} = require('./chromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'docs', 'images');

async function bundleGallery() {
  const {outputFiles} = await esbuild.build({
    entryPoints: [path.join(__dirname, 'gallery', 'index.js')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    loader: {'.js': 'jsx'},
    // Resolve the libraries' browser builds.
    alias: {'react-native': 'react-native-web'},
    resolveExtensions: ['.web.js', '.js', '.json'],
    define: {__DEV__: 'false', global: 'globalThis'},
  });
  return outputFiles[0].text;
}

async function renderGallery() {
  const bundle = await bundleGallery();
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage();
    await page.setContent('<div id="root"></div>');
    await page.evaluate(bundle);
    const sheets = page.locator('[data-sheet]');
    await sheets.first().waitFor();
    for (const sheet of await sheets.all()) {
      const name = await sheet.getAttribute('data-sheet');
      const outputPath = path.join(OUTPUT_DIRECTORY, `gallery_${name}.png`);
      await sheet.screenshot({path: outputPath});
      console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
    }
  } finally {
    await browser.close();
  }
}

renderGallery().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
