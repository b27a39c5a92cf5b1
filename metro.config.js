const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when a release is bundled');
}

const config = getDefaultConfig(__dirname);
const serverDirectory = path.join(__dirname, 'server', path.sep);

// These are compiled into modules, so a module that was cached with other values is stale.
config.cacheVersion = [apiUrl, process.env.EXPO_PUBLIC_WEB_URL].join();
// expo-sqlite runs as WebAssembly on the web.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`),
].flat();

module.exports = config;
