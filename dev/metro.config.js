const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite and the barcode decoder run as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
