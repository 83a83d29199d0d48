module.exports = {
  dependencies: {
    // Each serves one system, so the other's build leaves its native code out.
    'react-native-notify-kit': { platforms: { ios: null } },
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
