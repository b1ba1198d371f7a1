module.exports = require("../frontend/config/metro.cjs")(module.path);
