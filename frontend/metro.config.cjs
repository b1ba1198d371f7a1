module.exports = require("./config/metro.cjs")(module.path);
