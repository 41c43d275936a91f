const path = require('node:path');
const config = require('../mobile/tailwind.config');

module.exports = { ...config, content: [...config.content, path.join(__dirname, '{panel,standIns}/**/*.js')] };
