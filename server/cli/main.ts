#!/usr/bin/env node
import { parseArgs, type ParseArgsConfig } from 'node:util';
import { PRODUCT } from '../hosting/product.ts';
import { Port, readOptionalServices, readSettings } from '../hosting/settings.ts';
import { DEMO_DEFAULTS, helpText } from './help.ts';
import { UsageError } from './usageError.ts';

const misuse = (message: string): UsageError => new UsageError(`${message}\nSee: ${PRODUCT.name} --help`);

function parse<const Config extends ParseArgsConfig>(config: Config): ReturnType<typeof parseArgs<Config>> {
  try {
    return parseArgs(config);
  } catch (error) {
    throw misuse((error as Error).message);
  }
}

// Each command loads its own libraries, so that production never loads the emulator or the embedded database.
async function run([command, ...args]: string[]): Promise<void> {
  const asksFor = (...flags: string[]): boolean => [command, ...args].some((word) => flags.includes(word ?? ''));
  if (asksFor('--help', '-h') || command === 'help') return console.log(helpText());
  if (asksFor('--version', '-v')) return console.log(PRODUCT.version);

  if (command === 'demo') {
    const { values } = parse({
      args,
      options: {
        port: { type: 'string', default: DEMO_DEFAULTS.port },
        data: { type: 'string', default: DEMO_DEFAULTS.data },
        empty: { type: 'boolean', default: false },
      },
    });
    const port = Port.safeParse(values.port);
    if (!port.success) throw misuse(`--port ${port.error.issues[0]?.message}`);
    if (values.data === '') throw misuse('--data must name a folder.');
    const services = readOptionalServices(process.env);
    const { runDemo } = await import('../demo/runDemo.ts');
    await runDemo({ ...values, port: port.data }, services);
  } else if (command === 'serve') {
    parse({ args });
    const settings = readSettings(process.env);
    const { serve } = await import('../hosting/serve.ts');
    await serve(settings);
  } else {
    throw misuse(`${command ? `There is no command "${command}". ` : ''}Choose demo or serve.`);
  }
}

run(process.argv.slice(2)).catch((error) => {
  console.error(error instanceof UsageError ? error.message : error);
  process.exit(1);
});
