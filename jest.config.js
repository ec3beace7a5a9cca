/** Libraries that ship only ES modules or untranspiled source, besides those that jest-expo knows. */
const UNTRANSPILED = [
  '@gorhom',
  '@noble',
  '@scure',
  '@shopify',
  '@vvo',
  'make-plural',
  'p-limit',
  'uuid',
  'yocto-queue',
];

const PLATFORMS = ['ios', 'android'];

const SOURCE_FILES = '\\.[jt]sx?$';

const BABEL_OPTIONS = {
  presets: ['babel-preset-expo'],
  // Metro compiles import() itself, and Jest's CommonJS loader cannot run it.
  plugins: ['@babel/plugin-transform-dynamic-import'],
};

function projectFor(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = transform[SOURCE_FILES];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/native/phone.ts'],
    transform: { [SOURCE_FILES]: [babel, { ...options, ...BABEL_OPTIONS }] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm', UNTRANSPILED.join('|')),
    ),
  };
}

module.exports = {
  projects: PLATFORMS.map(projectFor),
  // In a cold run, a further worker would only compile the same files again.
  maxWorkers: PLATFORMS.length,
  // The first test of a cold run waits for Babel to compile the whole app.
  testTimeout: 600_000,
};
