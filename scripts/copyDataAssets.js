const { cpSync } = require('node:fs');
const path = require('node:path');

const DATA_DIRECTORY = path.join(__dirname, '../src/data');

/**
 * Copies the large JSON files to an extension that Metro ships as an asset. Imported as JSON they would add
 * 425 KB to the bytecode. It runs whenever Metro starts, so the copies are never stale.
 */
module.exports = function copyDataAssets() {
  for (const name of ['catalog', 'cities']) {
    cpSync(
      path.join(DATA_DIRECTORY, `${name}.json`),
      path.join(DATA_DIRECTORY, 'assets', `${name}.jsondata`),
    );
  }
};
