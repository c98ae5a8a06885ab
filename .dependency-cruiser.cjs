const testCode = '(\\.test\\.tsx?$|/testing/)';

/** For each program, its folders from the lowest to the highest. A folder imports only lower ones. */
const folderOrders = {
  'apps/agent/src': ['platform', 'drivers', 'switching', 'fleet', 'link', 'page', 'cli'],
  'apps/server/src': [
    'platform',
    'migrations',
    'activity',
    'warranty',
    'machines',
    'delivery',
    'alerts',
    'pools',
    'commands',
    'schedules',
    'telemetry',
    'fleet',
    'metrics',
    'auth',
    'account',
    'live',
    'backup',
    'cli',
  ],
  'apps/server/src/auth': [
    'users',
    'location',
    'mail',
    'passwords',
    'challenges',
    'sessions',
    'authenticator',
    'api-tokens',
    'sign-in',
    'recovery',
  ],
  'apps/server/src/commands': ['rules', 'store', 'agents', 'batches', 'holds'],
  'apps/mobile/src': ['stores', 'lib', 'shared', 'features', 'navigation'],
  'apps/mobile/src/features': [
    'ads',
    'warranty',
    'binding',
    'commands',
    'schedules',
    'pools',
    'alerts',
    'account',
    'auth',
    'fleet',
  ],
};

const orderRules = Object.entries(folderOrders).flatMap(([root, folders]) => [
  ...folders.slice(0, -1).map((folder, position) => ({
    name: 'folder-order',
    severity: 'error',
    from: { path: `^${root}/${folder}/`, pathNot: testCode },
    to: { path: `^${root}/(${folders.slice(position + 1).join('|')})/` },
  })),
  {
    name: 'every-folder-has-its-place',
    severity: 'error',
    from: {},
    to: { path: `^${root}/.+/`, pathNot: [`^${root}/(${folders.join('|')})/`, testCode] },
  },
]);

module.exports = {
  forbidden: [
    ...orderRules,
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'apps-stay-apart',
      severity: 'error',
      from: { path: '^apps/([^/]+)/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'packages-know-no-app',
      severity: 'error',
      from: { path: '^packages/' },
      to: { path: '^apps/' },
    },
    {
      name: 'platform-knows-no-feature',
      severity: 'error',
      from: { path: '^apps/server/src/platform/', pathNot: testCode },
      to: { path: '^apps/server/src/', pathNot: '^apps/server/src/platform/' },
    },
    {
      name: 'screens-go-through-hooks',
      severity: 'error',
      from: { path: '^apps/mobile/src/.*/(screens|components)/', pathNot: testCode },
      to: { path: '^apps/mobile/src/(.*/services/|lib/api\\.ts)' },
    },
    {
      name: 'contract-does-no-io',
      severity: 'error',
      from: { path: '^packages/contract/', pathNot: testCode },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'no-test-code-ships',
      severity: 'error',
      from: { path: '/src/', pathNot: testCode },
      to: { path: testCode, pathNot: 'node_modules' },
    },
  ],
  options: {
    // An import of types alone ties two folders together too.
    tsPreCompilationDeps: true,
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/dist/' },
    // For the app's `@/` alias.
    tsConfig: { fileName: require.resolve('./tsconfig.imports.json') },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
