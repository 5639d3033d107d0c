const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { serveTesseractFiles } = require('./browser/scan/serveTesseractFiles');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  serveTesseractFiles(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
