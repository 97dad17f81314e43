import { Overview, OverviewExportQuery } from '#domain/api/overview';
import type { Module } from '../../context.ts';
import { sendTable } from '../../tables/write.ts';
import { OverviewService } from './service.ts';

const config = { access: 'operator' } as const;

export const overviewRoutes: Module = (app, context) => {
  const overview = context.use(OverviewService);

  app.get(
    '/operator/overview',
    {
      config,
      schema: { summary: "Each of the operator's stores at a glance", response: { 200: Overview } },
    },
    ({ operator }) => overview.of(operator),
  );

  app.get(
    '/operator/exports/overview',
    { config, schema: { summary: 'The overview as a CSV file or a workbook', querystring: OverviewExportQuery } },
    async ({ operator, query }, reply) =>
      sendTable(reply, 'overview', query.format, await overview.table(operator, query.lang)),
  );
};
