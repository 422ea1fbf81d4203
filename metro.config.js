const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Sentry adds the debug id that pairs a bundle with its uploaded source map.
module.exports = withSentryConfig(
  mergeConfig(getDefaultConfig(__dirname), {
    resolver: { blockList: /\/server\/(node_modules|data)\// },
  }),
);
