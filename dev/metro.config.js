const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, '..'));

// Only Playwright's export minifies this entry. Compression would slow that build, and stack traces
// need the function names.
config.transformer.minifierConfig = {
  ...config.transformer.minifierConfig,
  compress: false,
  keep_fnames: true,
};

module.exports = config;
