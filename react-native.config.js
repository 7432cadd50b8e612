const dependencies = {
  'dittybox-icloud': {platforms: {android: null}},
  'dittybox-screen-privacy': {platforms: {ios: null}},
};

// ML Kit has no build for the iOS simulator on Apple silicon.
if (process.env.DITTYBOX_SIMULATOR === '1') {
  dependencies['@react-native-ml-kit/text-recognition'] = {
    platforms: {ios: null},
  };
}

module.exports = {dependencies};
