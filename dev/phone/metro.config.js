module.exports = require('../../mobile/config/createMetroConfig')(__dirname)
