module.exports = {
  dependencies: {
    'react-native-notifications': {
      // The library's own value dereferences reactNativeHost, which is null in the New Architecture.
      platforms: { android: { packageInstance: 'new RNNotificationsPackage(getApplication())' } },
    },
  },
};
