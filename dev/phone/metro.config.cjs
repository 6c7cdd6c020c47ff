const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('@meanwhile/mobile/metro.config');

// A debug build asks Metro for `index`, which Metro looks for in its project's root.
module.exports = mergeConfig(appConfig, { projectRoot: __dirname });
