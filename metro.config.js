const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const literally = (text) => text.replace(/[^\w]/g, '\\$&');
const notPartOfTheApp = ['server', 'data', 'data-demo', 'dist', '.cache', 'test-results'].map(
  (folder) => new RegExp(`^${literally(path.join(__dirname, folder, path.sep))}`),
);
config.resolver.blockList = [config.resolver.blockList, notPartOfTheApp].flat();

module.exports = config;
