const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);
const root = __dirname.replace(/[^\w]/g, '\\$&');

module.exports = mergeConfig(defaults, {
  // The address is compiled into the app, so a new one must miss the cache.
  cacheVersion: `server:${process.env.WASTEOPS_SERVER_URL ?? ''}`,
  resolver: {
    blockList: [
      defaults.resolver.blockList,
      new RegExp(`^${root}[\\\\/](build|data|dist)([\\\\/]|$)`),
    ].flat(),
  },
});
