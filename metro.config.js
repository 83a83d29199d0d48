const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// On the web, expo-sqlite is a WebAssembly build of SQLite.
config.resolver.assetExts.push('wasm');

module.exports = config;
