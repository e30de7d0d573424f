const { createMetroConfig } = require('../scripts/createMetroConfig');

module.exports = createMetroConfig(__dirname, [
  'dev/.emulators',
  'dev/dist',
  'dev/functions/dist',
]);
