const { readdirSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const fakes = path.resolve('tests/fakes');

/** Each faked package, and the file that stands in for it. */
const fakeModules = Object.fromEntries(
  readdirSync(fakes)
    .filter((file) => /^(expo|react-native)/.test(file))
    .map((file) => [path.parse(file).name, path.join(fakes, file)]),
);

/** Builds a script that runs the real services in plain Node on the fake device, and returns its path. */
function bundleForNode(entry) {
  const outfile = path.resolve('.cache/node', `${path.parse(entry).name}.cjs`);
  buildSync({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    alias: fakeModules,
    tsconfig: 'tsconfig.json',
    external: ['better-sqlite3'],
  });
  return outfile;
}

module.exports = { bundleForNode, fakeModules };
