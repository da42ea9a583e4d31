const appConfig = require("../app.json");

// Expo resolves asset paths from this directory, one level below app.json.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll('"./', '"../'));
