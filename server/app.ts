import { repeatWhileOpen, type Job } from './background.ts';
import { createContext, type Api, type Dependencies, type Module } from './context.ts';
import { enforceAccess } from './http/access.ts';
import { describeRoutes } from './http/openApi.ts';
import { createServer, type ServerOptions } from './http/server.ts';
import { FeedKeyService } from './modules/feed/keys.service.ts';
import { MODULES } from './modules/index.ts';
import { backgroundJobs } from './modules/jobs.ts';
import { AccountService } from './modules/me/service.ts';
import { metricsRoutes } from './modules/metrics/routes.ts';
import { OperatorService } from './modules/operators/service.ts';

export interface AppOptions extends ServerOptions {
  /** Routes beside the API's, such as static files and the demo's. */
  modules?: Module[];
  /** Background jobs beside the API's. */
  jobs?: Job[];
  /** Turns on `GET /metrics`, for callers who send it. */
  metricsToken?: string;
}

/** The whole API, ready for `listen` or `inject`. Closing it leaves the dependencies open. */
export async function buildApp(dependencies: Dependencies, options: AppOptions = {}): Promise<Api> {
  const app = await createServer(dependencies.clock, options);
  const context = createContext(dependencies, app.log, options.reportCrash);
  const operators = context.use(OperatorService);
  enforceAccess(app, {
    identity: context.identity,
    accounts: context.use(AccountService),
    operators,
    feedKeys: context.use(FeedKeyService),
  });
  await describeRoutes(app);
  for (const module of [...MODULES, metricsRoutes(options.metricsToken), ...(options.modules ?? [])])
    await module(app, context);
  for (const job of [...backgroundJobs(context), ...(options.jobs ?? [])]) repeatWhileOpen(app, job);

  await operators.appointFirstAdmins();
  await app.ready();
  return app;
}
