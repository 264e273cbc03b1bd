const path = require('node:path');

const config = require('../scripts/createMetroConfig')(__dirname);

// Fast Refresh ignores app/ and src/ unless the repository root is watched.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
