// Takes the phone app as far as it goes without a platform SDK: autolinking, codegen, Metro and hermesc.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { SourceMap, type SourceMapPayload } from 'node:module';
import { relative, resolve } from 'node:path';
import { hermesGaps } from './hermesGaps.ts';

const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTES = 4_500_000;
const NOT_FOR_PHONES =
  /^(server|console|web|e2e|test|bench)\/|^domain\/api\/(?!failure\.ts)|\.web\.|node_modules\/(zod|react-native-web|react-dom|leaflet|zxing-wasm|moment-timezone)\//;
const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Read in their sources: i18next reaches these only for formats that the app's catalogues do not use. */
const NEVER_REACHED = ['i18next Intl.RelativeTimeFormat', 'i18next Intl.ListFormat', 'i18next Intl.Locale'];

type Platform = (typeof PLATFORMS)[number];

interface LinkedLibrary {
  root: string;
  platforms: Record<Platform, object | null>;
}

const faults: string[] = [];

const OUTPUT = { encoding: 'utf8', stdio: 'pipe', maxBuffer: 64 << 20 } as const;
const node = (...args: string[]): string => execFileSync(process.execPath, args, OUTPUT);
const reactNative = (...args: string[]): string => node('node_modules/react-native/cli.js', ...args);
const readJson = <Value>(path: string): Value => JSON.parse(readFileSync(path, 'utf8')) as Value;
const projectPath = (path: string): string => relative('.', path).replaceAll('\\', '/');
const packageOf = (path: string): string | undefined => /^node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1];

function checkAutolinking(): Record<string, LinkedLibrary> {
  const { dependencies } = JSON.parse(reactNative('config')) as { dependencies: Record<string, LinkedLibrary> };
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    for (const platform of PLATFORMS) if (!platforms[platform]) faults.push(`${name} is not linked for ${platform}`);
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} libraries`);
  return dependencies;
}

function checkCodegen(): void {
  const output = 'build/codegen';
  rmSync(output, { recursive: true, force: true });
  node('node_modules/react-native/scripts/generate-codegen-artifacts.js', '-p', '.', '-t', 'all', '-o', output);
  const files = readdirSync(output, { recursive: true, encoding: 'utf8' });
  for (const extension of ['.java', '.mm']) {
    if (!files.some((file) => file.endsWith(extension))) faults.push(`Codegen wrote no ${extension} file`);
  }
  console.log(`Codegen: ${files.length} files and folders in ${output}`);
}

/** A package with native code that autolinking misses would throw as soon as the app imports it. */
function checkSources(platform: Platform, sources: string[], linked: Record<string, LinkedLibrary>): void {
  const paths = sources.map(projectPath);
  faults.push(...paths.filter((path) => NOT_FOR_PHONES.test(path)).map((path) => `${platform} bundles ${path}`));
  const packages = new Set(paths.flatMap((path) => packageOf(path) ?? []));
  for (const name of packages) {
    const isNative = readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec'));
    if (isNative && name !== 'react-native' && !linked[name]) faults.push(`${name} is bundled but not linked`);
  }
}

function checkApis(platform: Platform, script: string, warnings: string, map: SourceMap): void {
  for (const { api, line, column } of hermesGaps(readFileSync(script, 'utf8'), warnings)) {
    const path = projectPath((map.findEntry(line, column) as { originalSource?: string }).originalSource ?? script);
    if (!NEVER_REACHED.includes(`${packageOf(path)} ${api}`))
      faults.push(`${platform}: Hermes lacks ${api}, in ${path}`);
  }
}

function bundle(platform: Platform, linked: Record<string, LinkedLibrary>): void {
  const [script, map, bytecode] = [`build/${platform}.js`, `build/${platform}.js.map`, `build/${platform}.hbc`];
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': map,
  };
  reactNative('bundle', ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]));
  // These are the flags of React Native's own Android release build, but with warnings.
  const hermesc = resolve('node_modules/hermes-compiler/hermesc', HERMESC[process.platform] ?? process.platform);
  const { status, stderr } = spawnSync(
    hermesc,
    ['-O', '-output-source-map', '-emit-binary', '-out', bytecode, script],
    OUTPUT,
  );
  if (status !== 0) throw new Error(`hermesc failed:\n${stderr}`);

  const payload = readJson<SourceMapPayload>(map);
  checkSources(platform, payload.sources, linked);
  checkApis(platform, script, stderr, new SourceMap(payload));
  const { size } = statSync(bytecode);
  if (size > MAX_BYTES) faults.push(`${bytecode} is over the limit of ${MAX_BYTES} bytes`);
  console.log(`${bytecode}: ${size} bytes`);
}

mkdirSync('build', { recursive: true });
const linked = checkAutolinking();
checkCodegen();
for (const platform of PLATFORMS) bundle(platform, linked);
for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
