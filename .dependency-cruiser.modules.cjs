const { options } = require('./.dependency-cruiser.cjs');

// A pass of its own, over the modules alone. With the app and the tests in view, every folder would be in a cycle.
module.exports = {
  forbidden: [
    { name: 'no-cycles-between-modules', severity: 'error', scope: 'folder', from: {}, to: { circular: true } },
  ],
  options: { ...options, includeOnly: '^server/modules/[^/]+/', exclude: '\\.test\\.ts$' },
};
