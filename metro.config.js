const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The Python environment and the tools' output hold no modules of the app.
for (const directory of ['server', 'build', 'test-results']) {
  const prefix = path.join(__dirname, directory, path.sep);
  config.resolver.blockList.push(
    new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`),
  );
}

// The address is inlined at build time, and Metro's cache key omits it.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

// Required on use, so that release bundles build without dev/.
config.server.enhanceMiddleware = middleware =>
  require('./dev/preview_middleware').addPreviewRoute(middleware);

module.exports = config;
