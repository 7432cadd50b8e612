module.exports = {
  dependencies: {
    // ML Kit sends Google metrics wherever it can reach a network.
    '@react-native-ml-kit/text-recognition': {platforms: {ios: null}},
    'dittybox-icloud': {platforms: {android: null}},
    'dittybox-incoming-files': {platforms: {ios: null}},
    'dittybox-screen-privacy': {platforms: {ios: null}},
    'dittybox-vision': {platforms: {android: null}},
  },
};
