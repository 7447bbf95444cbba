import { zipSync } from 'fflate';
import { bySample } from '@/core/sound/samples';
import { showFile } from '../bench/import/showFile';
import { loadSampleBank } from '../cli/sampleBank';
import { runOnHermes } from './runOnHermes';
import { main } from './testing/tourOfCore';

const TITLE = 'Malagueña 🥁';
const hasHermes = process.platform === 'darwin' || process.arch === 'x64';
/** hermes-engine-cli has no program for Linux or Windows on Arm. */
const withHermes = hasHermes ? describe : describe.skip;

/** Two engines' sines and logarithms may differ in their last bits. */
const rounded = (results) =>
  JSON.parse(JSON.stringify(results), (_, value) =>
    typeof value === 'number' ? Math.round(value * 1e6) / 1e6 + 0 : value,
  );

jest.setTimeout(300_000);

withHermes('Hermes', () => {
  let onNode, onHermes;

  beforeAll(async () => {
    const xml = showFile(4).replace('Opener', TITLE);
    const plain = Buffer.from(xml);
    const files = [
      plain,
      Buffer.from(`\ufeff${xml}`, 'utf16le'),
      zipSync({ 'score.xml': new Uint8Array(plain) }),
    ];
    const { samples } = loadSampleBank();
    const input = {
      files: files.map((bytes) => [...bytes]),
      samples: bySample((name) => [...samples[name]]),
    };
    onNode = rounded(await main(input));
    onHermes = rounded(await runOnHermes(require.resolve('./testing/tourOfCore'), input));
  });

  test('imports plain, UTF-16 and zipped files, and hears a dragging left hand', () => {
    expect(onHermes.imported.map(({ title }) => title)).toEqual([TITLE, TITLE, TITLE]);
    expect(onHermes.result).toMatchObject({ notes: 32, hits: 16, late: 16, extra: 0 });
    expect(onHermes.findings[0].text).toMatch(/left/i);
  });

  test.each([
    'imported',
    'book',
    'synced',
    'engraved',
    'timeline',
    'sounds',
    'heard',
    'result',
    'findings',
    'progress',
  ])('agrees with Node: %s', (name) => {
    expect(Object.keys(onNode[name])).not.toHaveLength(0);
    expect(onHermes[name]).toEqual(onNode[name]);
  });
});
