module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', {allowlist: ['API_BASE_URL'], quiet: true}],
    // zod uses `export * as`, which the preset leaves untransformed.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-reanimated/plugin',
  ],
};
