const { expo } = require("../app.config");

module.exports = { expo: { ...expo, platforms: ["android", "web"], web: { output: "single", favicon: expo.icon } } };
