import type { Api } from './context.ts';
import { withoutQueryValues } from './db/errors.ts';

export interface Job {
  /** The rest after each run. */
  everyMs: number;
  run(): Promise<unknown>;
}

/** Repeats a job while the app is open. Closing waits for a run that is under way. */
export function repeatWhileOpen(app: Api, job: Job): void {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<unknown> | undefined;
  const run = (): void => {
    running = job
      .run()
      .catch((error) => app.log.warn({ err: withoutQueryValues(error) }, 'A background job failed'))
      .then(() => timer?.refresh());
  };
  app.addHook('onReady', async () => void (timer = setTimeout(run, job.everyMs).unref()));
  app.addHook('onClose', async () => {
    clearTimeout(timer);
    timer = undefined;
    await running;
  });
}
