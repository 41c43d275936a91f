module.exports = require('../mobile/createMetroConfig')(__dirname);
