module.exports = {
  dependencies: {
    // Only its Apple Pay half is used; the Android half would add Google Pay to the app.
    '@rnw-community/react-native-payments': { platforms: { android: null } },
  },
};
