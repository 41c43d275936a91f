const config = require('../mobile/createMetroConfig')(__dirname);

// The language files of tesseract.js.
config.resolver.assetExts.push('gz');

module.exports = config;
