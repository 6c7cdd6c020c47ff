const path = require('node:path');
const { env } = require('node:process');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The contract and the hoisted packages live above this workspace.
  watchFolders: [path.resolve(__dirname, '..')],
  // Metro's cache ignores the environment, and would keep the address of an earlier build.
  cacheVersion: `server:${env.MEANWHILE_SERVER_URL ?? ''}`,
});
