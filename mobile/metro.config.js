module.exports = require('./config/createMetroConfig')(__dirname)
