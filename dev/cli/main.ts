import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

interface Command {
  run: (args: string[]) => void | Promise<void>;
}

const FOLDER = join(__dirname, 'commands');

async function main([name, ...args]: string[]): Promise<void> {
  const names = readdirSync(FOLDER).map((file) => basename(file, '.ts'));
  if (!names.includes(name)) throw new Error(`Give a command: ${names.join(', ')}.`);
  // Loading only the chosen command keeps the start fast.
  const command: Command = createRequire(__filename)(join(FOLDER, name));
  await command.run(args);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
