// Bundles the server and its libraries into dist/. It starts several times faster than the sources do, and an
// installed package runs the library versions that were tested.
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './stale.js';

const DIST = join(ROOT, 'dist');
const read = (...path) => readFileSync(join(ROOT, ...path), 'utf8');

/** The licence of each library whose code is in the bundle. */
function licences(inputs) {
  const folders = new Set(
    inputs.flatMap((path) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? []),
  );
  return [...folders].sort().map((folder) => {
    const { name, version, license } = JSON.parse(read(folder, 'package.json'));
    const files = readdirSync(join(ROOT, folder)).filter((file) => /^licen[cs]e/i.test(file));
    return [`${name} ${version} (${license})`, ...files.map((file) => read(folder, file))].join('\n\n');
  });
}

rmSync(DIST, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: ROOT,
  entryPoints: {
    main: 'backend/src/cli/main.ts',
    'xlsx-worker': 'backend/src/services/imports/xlsx-worker.js',
  },
  outdir: DIST,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // The root's dependencies are the libraries with native code, which npm must install for each machine.
  external: Object.keys(JSON.parse(read('package.json')).dependencies),
  // CommonJS libraries require Node's own modules.
  banner: { js: `const require = process.getBuiltinModule('module').createRequire(import.meta.url);` },
  minifyWhitespace: true,
  legalComments: 'none',
  metafile: true,
});
writeFileSync(join(DIST, 'LICENSES.txt'), licences(Object.keys(metafile.inputs)).join('\n\n----\n\n'));
