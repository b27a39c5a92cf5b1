const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const serverDirectory = path.join(__dirname, 'server', path.sep);

// expo-sqlite runs as WebAssembly on the web.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`),
].flat();

module.exports = config;
