module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {root: [`${__dirname}/src`], extensions: ['.ts', '.tsx']},
    ],
    // zod 4 uses `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    ...(api.env('production') ? ['transform-remove-console'] : []),
    'react-native-worklets/plugin',
  ],
});
