const SERVER_FEATURES = '^apps/server/src/features';

/** From the lowest layer up. A feature that is not listed is in the top layer. */
const SERVER_FEATURE_LAYERS = [
  ['users'],
  ['notifications'],
  ['catalog', 'ledger'],
  ['bookings'],
  ['reviews'],
];

const SERVER_ENTRY_POINTS = '^apps/server/src/(main|backoffice/main)\\.ts$';

const layerRules = [...SERVER_FEATURE_LAYERS, ['[^/]+']].map((featureNames, layerIndex) => ({
  name: `server-layer-${layerIndex}-imports-downward`,
  from: { path: `${SERVER_FEATURES}/(${featureNames.join('|')})/` },
  to: {
    path: `${SERVER_FEATURES}/[^/]+/`,
    pathNot: `${SERVER_FEATURES}/(${['$1', ...SERVER_FEATURE_LAYERS.slice(0, layerIndex).flat()].join('|')})/`,
  },
}));

const rules = [
  { name: 'no-cycle', from: {}, to: { circular: true } },
  {
    name: 'production-excludes-dev-and-test',
    from: { path: '^(apps|packages)/[^/]+/(src/|browser/|index\\.js)' },
    to: { path: '^(e2e/|bench/|(apps|packages)/[^/]+/(dev|test)/)' },
  },
  { name: 'packages-exclude-apps', from: { path: '^packages/' }, to: { path: '^apps/' } },
  {
    name: 'only-entry-points-import-server-adapters',
    from: { path: '^apps/server/src/(?!adapters/)', pathNot: SERVER_ENTRY_POINTS },
    to: { path: '^apps/server/src/adapters/' },
  },
  {
    name: 'only-entry-points-import-device-adapters',
    from: { path: '^apps/mobile/src/(?!device/(native|browser)/)' },
    to: { path: '^apps/mobile/src/device/(native|browser)/' },
  },
  ...layerRules,
  {
    name: 'mobile-features-are-independent',
    from: { path: '^apps/mobile/src/features/([^/]+)/' },
    to: { path: '^apps/mobile/src/features/', pathNot: '^apps/mobile/src/features/$1/' },
  },
  {
    name: 'screens-import-only-routes-from-navigation',
    from: { path: '^apps/mobile/src/(features|components|ui)/' },
    to: { path: '^apps/mobile/src/navigation/(?!routes\\.ts$)' },
  },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    exclude: '(^|/)(node_modules|dist|android|ios|\\.cache)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
