const { createMetroConfig } = require("./config/create-metro-config");

module.exports = createMetroConfig(__dirname);
