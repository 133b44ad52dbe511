const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['babel-preset-expo'],
        caller: { name: 'metro', platform: 'web', isServer: true },
      },
    ],
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,lib,stores,functions/src,scripts,dev}/**/*.test.ts'],
    },
    { ...nodeProject, displayName: 'rules', testMatch: ['<rootDir>/tests/rules/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'functions',
      testMatch: ['<rootDir>/tests/{functions,queries}/**/*.test.ts'],
    },
  ],
};
