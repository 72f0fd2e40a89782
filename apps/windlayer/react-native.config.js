module.exports = {
  dependencies: {
    // Provides Android's foreground service. iOS uses background location instead.
    'react-native-background-actions': { platforms: { ios: null } },
  },
};
