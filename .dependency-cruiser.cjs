const TEST = '\\.test\\.tsx?$|^server/testing/';

const forbid = (name, from, to, { except, ...options } = {}) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: except ? `${TEST}|${except}` : TEST },
  to: { path: to, ...options },
});
const valuesOnly = { dependencyTypesNot: ['type-only'] };

// A module's file is named for its layer, alone or after its use case: routes.ts, keys.queries.ts.
const layer = (names) => `[./](${names})\\.ts$`;
const MODULE = '^server/modules/';
const STORE_DIRECTORY = `${MODULE}stores/directory\\.ts$`;

module.exports = {
  forbidden: [
    // The app and the console have the same layers: navigators → screens → components, store → utils → domain.
    forbid('screens-take-only-route-types', '^(src|console)/screens/', '^$1/navigators/', valuesOnly),
    forbid('features-keep-their-screens', '^(src|console)/screens/([^/]+)/', '^$1/screens/', {
      pathNot: '^$1/screens/$2/',
    }),
    forbid('components-are-props-in-pixels-out', '^(src|console)/components/', '^$1/(navigators|screens|store)/'),
    forbid('store-knows-no-views', '^(src|console)/store/', '^$1/(navigators|screens|components)/'),
    forbid('utils-are-the-bottom-layer', '^(src|console)/utils/', '^$1/(navigators|screens|components|store)/'),

    // The server: routes → service → queries. Only the app, and the programs that start it, know the modules.
    forbid('nothing-below-modules-imports-them', '^server/', MODULE, { except: '^server/(modules/|demo/|app\\.ts)' }),
    forbid('only-queries-hold-sql', MODULE, '^server/db/schema/|node_modules/drizzle-orm/', {
      ...valuesOnly,
      except: layer('queries'),
    }),
    forbid('only-routes-speak-http', MODULE, '^server/http/|node_modules/(fastify|@fastify)/', {
      except: layer('routes'),
    }),
    forbid('routes-call-services', `${MODULE}.*${layer('routes')}`, `^server/db/|${layer('queries')}`, valuesOnly),
    forbid('layers-point-down', `${MODULE}.*${layer('queries')}`, layer('routes|service'), valuesOnly),
    forbid('modules-meet-through-services', `${MODULE}([^/]+)/`, MODULE, {
      pathNot: `${MODULE}$1/|${layer('service')}|${STORE_DIRECTORY}`,
    }),
    forbid('jobs-start-in-one-place', '^server/', '^server/background\\.ts$', {
      ...valuesOnly,
      except: '^server/app\\.ts',
    }),
    forbid('adapters-know-no-http', '^server/(adapters|db)/', '^server/(http/|refusals)|node_modules/fastify/'),

    forbid('domain-is-pure', '^domain/', '.', {
      pathNot: '^domain/|node_modules/(zod|lodash|moment|moment-timezone|wanakana)/',
    }),
    forbid('programs-share-only-domain', '^(src|server|console)/', '^(src|server|console|web|test|e2e|bench)/', {
      pathNot: '^$1/',
    }),
    forbid('test-support-stays-in-tests', '^server/', '^server/testing/'),
    forbid('phone-takes-only-api-types', '^src/', '^domain/api/(?!failure)|node_modules/zod/', valuesOnly),
    forbid('phone-imports-lodash-by-function', '^src/', 'node_modules/lodash/lodash\\.js$', valuesOnly),
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true, viaOnly: valuesOnly } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      extensions: ['.ts', '.tsx', '.web.ts', '.web.tsx', '.js', '.json'],
    },
  },
};
