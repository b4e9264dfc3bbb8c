const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const matchDirectory = name =>
  new RegExp(`^${path.join(__dirname, name).replace(/\W/g, '\\$&')}[\\\\/]`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The development server and the builds write to these while Metro watches.
  resolver: {blockList: ['build', 'server'].map(matchDirectory)},
});
