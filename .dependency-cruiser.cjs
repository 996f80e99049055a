/** Lowest first. A server domain may use the floors below its own. */
const serverFloors = [
  ['platform'],
  ['media'],
  ['accounts', 'branch', 'menu', 'offers', 'wallet', 'stamps'],
  ['addresses', 'payments', 'pricing'],
  ['orders'],
  ['groups', 'delivery', 'chat', 'favourites'],
  ['checkout'],
  ['privacy', 'audit'],
];

/** Lowest first: screen → query → api. */
const appFloors = [
  ['locales'],
  ['device'],
  ['store'],
  ['api'],
  ['queries'],
  ['components'],
  ['screens'],
  ['navigation'],
];

const downwardsOnly = (root, floors) =>
  floors.slice(0, -1).map((floor, height) => ({
    name: `${floor[0]}-imports-downwards`,
    severity: 'error',
    from: { path: `^${root}/(${floor.join('|')})/` },
    to: {
      path: `^${root}/(${floors
        .slice(height + 1)
        .flat()
        .join('|')})/`,
      dependencyTypesNot: ['type-only'],
    },
  }));

module.exports = {
  forbidden: [
    {
      name: 'no-circles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    ...downwardsOnly('server/src', serverFloors),
    ...downwardsOnly('app/src', appFloors),
    {
      name: 'tables-are-private',
      comment: 'A domain reaches another through its service. Foreign keys and the read-only audit aside.',
      severity: 'error',
      from: { path: '^server/src/([^/]+)/', pathNot: ['tables\\.ts$', '^server/src/(audit|demo)/'] },
      to: { path: '^server/src/[^/]+/tables\\.ts$', pathNot: '^server/src/$1/' },
    },
    {
      name: 'production-has-no-demo',
      severity: 'error',
      from: { path: '^server/src/', pathNot: '^server/src/demo/' },
      to: { path: '^server/src/demo/', dynamic: false },
    },
    {
      name: 'screens-go-through-queries',
      severity: 'error',
      from: { path: '^app/src/(screens|components)/' },
      to: {
        path: '^app/src/api/',
        pathNot: '^app/src/api/(errors|urls)\\.ts$',
        dependencyTypesNot: ['type-only'],
      },
    },
    {
      name: 'packages-stand-alone',
      severity: 'error',
      from: { path: '^packages/' },
      to: { path: '^(app|server)/' },
    },
    { name: 'app-has-no-server', severity: 'error', from: { path: '^app/' }, to: { path: '^server/' } },
    {
      name: 'rules-load-without-zod',
      severity: 'error',
      from: { path: '^packages/domain/src/', pathNot: '/schemas/' },
      to: { path: '^packages/domain/src/schemas/', dependencyTypesNot: ['type-only'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.test\\.tsx?$', '/testing/', 'node_modules'] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
