import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

// Jest loads this as CommonJS and Playwright as a module, so neither __dirname nor import.meta will do.
function findRoot(folder: string): string {
  if (existsSync(join(folder, 'package-lock.json'))) return folder;
  if (dirname(folder) === folder) throw new Error('Run the tests from inside the project');
  return findRoot(dirname(folder));
}

export const PROJECT_ROOT = findRoot(process.cwd());

export interface Command {
  /** Everything written to stdout and stderr so far. */
  output(): string;
  /** Rejects with the output if the program ends first. */
  waitFor(pattern: RegExp): Promise<RegExpExecArray>;
  /** The exit status, or null after a fatal signal. */
  ended: Promise<number | null>;
  /** For a signal that it outlives. */
  signal(name: NodeJS.Signals): void;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs `haircut-salon-booking` from its sources, or another script of the project. */
export function runCommand(
  args: string[],
  { env = {}, script = 'server/cli/main.ts' }: { env?: Record<string, string | undefined>; script?: string } = {},
): Command {
  const watchdog = pathToFileURL(join(PROJECT_ROOT, 'test/demo/watchdog.js')).href;
  // A server that lives for seconds gains nothing from optimising PGlite's WebAssembly.
  const loader = script.endsWith('.ts') ? ['--import', 'tsx'] : ['--liftoff-only'];
  const child = spawn(process.execPath, [...loader, '--import', watchdog, script, ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, NODE_ENV: undefined, NODE_OPTIONS: undefined, ...env } as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  let output = '';
  const watchers = new Set<() => void>();
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      watchers.forEach((watcher) => watcher());
    });
  }
  const ended = new Promise<number | null>((resolve) => child.once('close', resolve));

  return {
    output: () => output,
    ended,
    waitFor: (pattern) =>
      new Promise((resolve, reject) => {
        const look = () => {
          const match = pattern.exec(output);
          if (!match) return;
          watchers.delete(look);
          resolve(match);
        };
        watchers.add(look);
        look();
        void ended.then((status) => reject(new Error(`The program ended with status ${status}:\n${output}`)));
      }),
    signal: (name) => void child.kill(name),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** It starts in about half the time that the sources take, and the app's tests start one for each file. */
export const BUILT_SERVER = 'dist/server/cli.js';

/** Brings a part of `dist/` up to date. */
export async function build(name: string): Promise<void> {
  const command = runCommand([name], { script: 'scripts/build.ts' });
  if ((await command.ended) !== 0) throw new Error(command.output());
}
