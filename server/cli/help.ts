import { PRODUCT } from '../hosting/product.ts';
import { describeSettings } from '../hosting/settings.ts';

export const DEMO_DEFAULTS = { port: '3000', data: '.data' };

export function helpText(): string {
  const settings = describeSettings();
  const width = Math.max(...settings.map(({ name }) => name.length));
  return `Usage: ${PRODUCT.name} <command> [options]

Commands:
  demo     Run the API, the app and the console on this computer, with no key, account or outside service
  serve    Run them in production, on PostgreSQL and Firebase

Options of demo:
  --port N      The port on 127.0.0.1, or 0 for any free one (default ${DEMO_DEFAULTS.port})
  --data DIR    The folder that keeps its data between runs (default ${DEMO_DEFAULTS.data})
  --empty       Leave out the made-up sample chain

Settings of serve, read from the environment:
${settings.map(({ name, description }) => `  ${name.padEnd(width)}  ${description}`).join('\n')}

  -h, --help       Show this text
  -v, --version    Show the version`;
}
