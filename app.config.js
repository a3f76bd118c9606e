/** Adds the build's keys, which come from the environment, to app.json. */
module.exports = ({ config }) => ({
  ...config,
  ios: {
    ...config.ios,
    entitlements: {
      ...config.ios?.entitlements,
      ...(process.env.APPLE_PAY_MERCHANT_ID && {
        'com.apple.developer.in-app-payments': [process.env.APPLE_PAY_MERCHANT_ID],
      }),
    },
  },
  plugins: [
    ...config.plugins,
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
  ],
});
