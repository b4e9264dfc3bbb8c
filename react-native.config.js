module.exports = {
  dependencies: {
    // On Android the library needs a Google Maps key, so the app draws the tiles itself there.
    'react-native-maps': {platforms: {android: null}},
  },
};
