const nativeLibraries = {
  group: [
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-compressor',
    'react-native-config',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-nitro-sound',
    'react-native-permissions',
    'react-native-share',
    'react-native-video',
    '**/services/native',
  ],
  message: 'Reach the device through getServices().',
};

const developmentCode = {
  group: ['**/dev', '**/test', 'react-native-web', 'react-dom', 'leaflet'],
  message: 'A release bundle must not contain development or test code.',
};

const NON_TEXT_ELEMENT =
  'JSXElement:not([openingElement.name.name=/^(Text|SectionLabel)$/])';
const rawText = {
  selector: `${NON_TEXT_ELEMENT} > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])`,
  message: 'A string outside <Text> renders in a browser, but not on a phone.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  reportUnusedDisableDirectives: true,
  ignorePatterns: [
    '/android',
    '/build',
    '/ios',
    '/server',
    '/src/api/generated',
  ],
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [nativeLibraries, developmentCode] },
        ],
        'no-restricted-syntax': ['error', rawText],
      },
    },
    {
      files: ['index.js', 'src/services/native/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: [developmentCode] }],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
    {
      files: ['dev/preview/**', 'test/e2e/**', 'test/screenshots/**'],
      env: { browser: true },
    },
  ],
};
