const { createMetroConfig } = require('./scripts/createMetroConfig');

// With dev/ excluded, importing from it fails the release build.
module.exports = createMetroConfig(__dirname, ['dev']);
