import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Library {
  name: string;
  root: string;
  platforms: { ios: { podspecPath: string } | null; android: { sourceDir: string } };
}

/** What React Native's autolinking would build into the app. */
export function linkedLibraries(env: object = {}): Library[] {
  const config = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
  return Object.values(JSON.parse(config).dependencies);
}

/** A library's own files of a kind, without its tests, examples and dependencies. */
export const filesIn = (folder: string, kind: RegExp) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => kind.test(file) && !/(^|\/)(node_modules|example|\w*[tT]ests?)\//.test(file))
    .map((file) => join(folder, file));

export const textOf = (files: string[]) => files.map((file) => readFileSync(file, 'utf8')).join('\n');
