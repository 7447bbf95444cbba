import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

/** The package has no `bin` entry. */
const PROGRAMS: Partial<Record<string, string>> = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};

/** Where a library has both, Metro takes its `.native.js` file and esbuild its `.browser.js`. */
const AS_METRO_DOES: Plugin = {
  name: 'native',
  setup: ({ onLoad }) =>
    onLoad({ filter: /\.browser\.js$/ }, ({ path }) => ({
      contents: readFileSync(path.replace(/browser\.js$/, 'native.js'), 'utf8'),
    })),
};

/** One script for Hermes 0.12, which has neither classes nor block scopes. */
async function scriptFor(entry: string, input: unknown): Promise<string> {
  const contents = `
    import { main } from ${JSON.stringify(entry)};
    Promise.resolve(JSON.parse(${JSON.stringify(JSON.stringify(input))}))
      .then(main)
      .then((result) => ({ result }), (error) => ({ error: error.stack }))
      .then((outcome) => print(JSON.stringify(outcome)));`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    target: 'es2016',
    write: false,
    plugins: [AS_METRO_DOES],
  });
  const lowered = await transformAsync(outputFiles[0].text, {
    configFile: false,
    compact: false,
    plugins: ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'],
  });
  return lowered?.code ?? '';
}

/**
 * Calls `main(input)` of a TypeScript file on Hermes, the engine that phones use.
 * `main` may be async. Its input and its result travel as JSON.
 */
export async function runOnHermes<Result>(entry: string, input: unknown = null): Promise<Result> {
  const system = `${process.platform} ${process.arch}`;
  const program = PROGRAMS[system];
  if (!program) throw new Error(`hermes-engine-cli has no build for ${system}.`);

  const folder = mkdtempSync(join(tmpdir(), 'tapoff-hermes-'));
  try {
    const script = join(folder, 'script.js');
    writeFileSync(script, await scriptFor(entry, input));
    const hermes = require.resolve(`hermes-engine-cli/${program}`);
    const output = execFileSync(hermes, ['-O', '-w', script], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
    const { result, error } = JSON.parse(output);
    if (error) throw new Error(`On Hermes: ${error}`);
    return result;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
