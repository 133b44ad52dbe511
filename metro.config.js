const { createMetroConfig } = require('./config/metro');

module.exports = createMetroConfig(__dirname);
