import type { Api } from './context.ts';
import { withoutQueryValues } from './db/errors.ts';

/** Runs a job this long after each run has ended, while the app is open. Closing waits for a run that is under way. */
export function repeatWhileOpen(app: Api, everyMs: number, job: () => Promise<unknown>): void {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<unknown> | undefined;
  const run = (): void => {
    running = job()
      .catch((error) => app.log.warn({ err: withoutQueryValues(error) }, 'A background job failed'))
      .then(() => timer?.refresh());
  };
  app.addHook('onReady', async () => void (timer = setTimeout(run, everyMs).unref()));
  app.addHook('onClose', async () => {
    clearTimeout(timer);
    timer = undefined;
    await running;
  });
}
