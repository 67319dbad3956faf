const { readdirSync } = require('node:fs');
const { join } = require('node:path');

// Each fake stands in for one piece of the phone and installs itself, so adding a file is enough.
// Listing them in the configuration would empty Jest's cache whenever one is added.
const folder = join(__dirname, '../fakes');
for (const file of new Set(['rendering.ts', ...readdirSync(folder)])) require(join(folder, file));
