/** A server module may call only those on later rows. */
const rows = [
  ['setup', 'imports', 'reports', 'offline', 'admin'],
  ['sales', 'production', 'requests', 'attendance'],
  ['finance'],
  ['inventory', 'approvals'],
  ['ledger', 'parties', 'notifications', 'files', 'calendar'],
  ['identity'],
];

const never = (name, from, to) => ({ name, severity: 'error', from, to });

const modulesCallDownward = rows.flatMap((row, index) =>
  row.map((module) => {
    const notBelow = rows
      .slice(0, index + 1)
      .flat()
      .filter((other) => other !== module);
    return never(
      `${module}-calls-downward`,
      { path: `^server/src/modules/${module}/` },
      { path: `^server/src/modules/(${notBelow.join('|')})/` },
    );
  }),
);

const tooling = '^((app|server|domain)/(dev|test)|e2e|bench)/';

module.exports = {
  forbidden: [
    never('no-cycles', {}, { circular: true }),
    never('domain-stands-alone', { path: '^domain/src' }, { path: '^(app|server)/' }),
    never('domain-does-no-io', { path: '^domain/src' }, { dependencyTypes: ['core'] }),
    never('app-knows-no-server', { path: '^app/', pathNot: tooling }, { path: '^server/' }),
    never('server-knows-no-app', { path: '^server/', pathNot: tooling }, { path: '^app/' }),
    never('production-holds-no-tooling', { pathNot: tooling }, { path: tooling }),
    never('entries-hand-in-adapters', { path: '^(app|server)/src/' }, { path: '^(app/devices|server/adapters)/' }),
    never('kernel-knows-no-module', { path: '^server/src/kernel/' }, { path: '^server/src/modules' }),
    never(
      'ui-knows-no-business',
      { path: '^app/src/ui/' },
      { path: '^(app/src/(data|kit|features|shell)|domain/src/(?!core/))' },
    ),
    never('kit-knows-no-feature', { path: '^app/src/(data|kit)/' }, { path: '^app/src/(features|shell)/' }),
    ...modulesCallDownward,
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(app|server)/(dist|android|ios|node_modules)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
