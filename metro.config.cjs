const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// Importing the server from the app fails the build. The demo's database is not watched.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]api[\\/]server[\\/]/,
  /[\\/]\.data[\\/]/,
].flat();

module.exports = config;
