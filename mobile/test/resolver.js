const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

/**
 * Prefers a package's `react-native` field to `main`, as Metro does. The `main` of react-native-draggable-flatlist
 * holds worklets that were compiled for Reanimated 2.
 */
module.exports = (request, options) =>
  resolveWorkletsModule(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
