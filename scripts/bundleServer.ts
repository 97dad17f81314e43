import { build, type BuildOptions, type Metafile, type Plugin } from 'esbuild';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './project.ts';

/** The Auth emulator imports firebase-tools' telemetry, downloader and API client, but never calls them. */
const withoutUnusedTools: Plugin = {
  name: 'without-unused-tools',
  setup({ onLoad }) {
    const filter = /firebase-tools.lib.(track|apiv2|api|prompt|emulator.(downloadableEmulators|portUtils))\.js$/;
    onLoad({ filter }, () => ({ contents: '' }));
  },
};

function licencesOf({ inputs }: Metafile): string {
  const packages = Object.keys(inputs).flatMap((path) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? []);
  return [...new Set(packages)]
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder))
        .filter((file) => /^licen[cs]e/i.test(file))
        .map((file) => `## ${folder}\n\n${readFileSync(join(ROOT, folder, file), 'utf8')}`),
    )
    .join('\n\n');
}

export async function bundleServer(outdir: string): Promise<void> {
  const forNode: BuildOptions = { absWorkingDir: ROOT, outdir, bundle: true, platform: 'node', target: 'node20.19' };
  await build({
    ...forNode,
    entryPoints: { cli: 'server/cli/main.ts' },
    format: 'esm',
    splitting: true,
    packages: 'external',
  });
  const { metafile } = await build({
    ...forNode,
    entryPoints: ['server/demo/emulatorModules.cjs'],
    outExtension: { '.js': '.cjs' },
    plugins: [withoutUnusedTools],
    metafile: true,
  });
  writeFileSync(join(outdir, 'emulatorModules.licences.txt'), licencesOf(metafile));
}
