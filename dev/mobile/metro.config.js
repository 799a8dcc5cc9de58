const { createMetroConfig } = require('@halfsies/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);
