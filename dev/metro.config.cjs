const { createMetroConfig } = require('@qafila/mobile/scripts/createMetroConfig');

module.exports = createMetroConfig(__dirname);
