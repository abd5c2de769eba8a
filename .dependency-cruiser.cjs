const PORT_TYPES = '^App/Platform/(Ports|.*Port)\\.ts$';
const EVERYONE_MAY = ['^App/(Signal|Models)/', '^contracts/', PORT_TYPES];

// prettier-ignore
const DEVICE_LIBRARIES = [
  '@react-native-async-storage', '@react-native-documents', '@sayem314', 'idb',
  'react-native-(audio-record|background-actions|ble-plx|create-thumbnail|device-info|file-access|html-to-pdf)',
  'react-native-(image-picker|keychain|localize|nitro-image|nitro-sqlite|permissions|sensors|share|video|vision-camera)',
];

/** A folder of App/ may import itself, what everyone may, and the folders listed. */
function layer(folder, may, { typesToo = true } = {}) {
  return {
    name: `imports-of-${folder}`,
    severity: 'error',
    from: { path: `^App/${folder}/` },
    to: {
      path: '^App/',
      pathNot: [...EVERYONE_MAY, `^App/(${[folder, ...may].join('|')})/`],
      ...(typesToo ? {} : { dependencyTypesNot: ['type-only'] }),
    },
  };
}

function never(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    layer('Containers', ['Components', 'Stores', 'Theme', 'Helpers', 'Localization', 'Config', 'Assets'], {
      typesToo: false,
    }),
    layer('Sagas', ['Stores', 'Services', 'Localization', 'Config']),
    layer('Components', ['Theme', 'Helpers', 'Localization', 'Assets']),
    layer('Helpers', ['Theme', 'Localization']),
    layer('Services', ['Sensors', 'Config', 'Assets']),
    layer('Assets', ['Theme']),
    layer('Platform', ['Assets']),
    ...['Stores', 'Sensors', 'Theme', 'Localization', 'Config'].map(folder => layer(folder, [])),
    never('signal-imports-models-only', { path: '^App/Signal/' }, { path: '^App/', pathNot: '^App/(Signal|Models)/' }),
    never('models-import-contracts-only', { path: '^App/Models/' }, { path: '^App/', pathNot: '^App/Models/' }),
    never('server-and-contracts-leave-the-app', { path: '^(server|contracts)/' }, { path: '^App/' }),
    never('app-leaves-the-server', { path: '^(App|contracts|web)/' }, { path: '^server/' }),
    never(
      'nothing-shipped-imports-tooling',
      { path: '^(App|contracts|server|web)/' },
      { path: '^(dev|test|bench|scripts)/' },
    ),
    never(
      'plain-node',
      { path: '^(App/(Models|Signal|Sensors)|contracts)/' },
      { path: '^node_modules/(@types/)?react(-native)?/' },
    ),
    never(
      'services-without-react',
      { path: '^App/Services/' },
      { path: '^node_modules/(@types/)?(react|react-native|react-redux)/' },
    ),
    never(
      'device-libraries-in-platform-only',
      { path: '^App/', pathNot: '^App/Platform/' },
      { path: DEVICE_LIBRARIES.map(name => `^node_modules/${name}/`) },
    ),
    never(
      'server-needs-only-its-dependencies',
      { path: '^(server|contracts)/' },
      { dependencyTypes: ['npm-dev'], dependencyTypesNot: ['type-only'], pathNot: '@types/' },
    ),
    never('no-cycle', {}, { circular: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
