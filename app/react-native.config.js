module.exports = {
  dependencies: {
    // Apple sign-in is offered only on iOS.
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
  },
};
