const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// No bundle imports from these directories, and test runs create and delete many files in them.
const rootPattern = __dirname.replace(/\W/g, '\\$&');
config.resolver.blockList.push(
  new RegExp(String.raw`^${rootPattern}[\\/](\.data|server|screenshots|test-results)([\\/]|$)`),
);

module.exports = config;
