const { env } = require('node:process');

module.exports = (api) => {
  const serverUrl = api.cache.using(() => env.MEANWHILE_SERVER_URL ?? '');
  if (api.env('production') && !/^https:\/\/\S+$/.test(serverUrl)) {
    throw new Error(
      'A release needs MEANWHILE_SERVER_URL, the https:// address of your server. ' +
        (serverUrl ? `It is "${serverUrl}".` : 'It is not set.'),
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['MEANWHILE_SERVER_URL'] }],
      // zod uses `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      // Must come last.
      'react-native-worklets/plugin',
    ],
  };
};
