const path = require('node:path');
const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname, [
  'dev/.emulators',
  'dev/dist',
  'dev/functions/dist',
]);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
