import { AuditLog, AuditPeople, AuditQuery } from '#domain/api/audit';
import type { Module } from '../../context.ts';
import { ActivityService } from './service.ts';

const config = { access: 'admin' } as const;

export const activityRoutes: Module = (app, { use }) => {
  const activity = use(ActivityService);

  app.get(
    '/operator/audit',
    {
      config,
      schema: { summary: 'Who changed what, newest first', querystring: AuditQuery, response: { 200: AuditLog } },
    },
    ({ query }) => activity.page(query),
  );

  app.get(
    '/operator/audit/people',
    { config, schema: { summary: 'Everyone who has changed something', response: { 200: AuditPeople } } },
    () => activity.people(),
  );
};
