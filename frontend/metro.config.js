const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The map's glyphs.
config.resolver.assetExts.push('pbf');

module.exports = config;
