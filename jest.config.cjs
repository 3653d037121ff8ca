/** Packages that publish ES modules, Flow or TypeScript, which Jest cannot run untransformed. */
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@dr.pogodin',
  '@exodus',
  '@react-navigation',
  '@reduxjs',
  'birpc',
  'character-entities',
  'immer',
  'p-limit',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];

function createProject(system) {
  return {
    displayName: system,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: system, platforms: [system, 'native'] },
    roots: ['<rootDir>/test/phone'],
    // Metro resolves this package's `react-native` entry point, which Jest ignores.
    moduleNameMapper: { '^react-native-webview$': 'react-native-webview/src' },
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/installNativeModules.ts'],
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = { projects: ['android', 'ios'].map(createProject), testTimeout: 60_000 };
