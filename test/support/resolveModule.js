const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Metro loads this package's `react-native` entry. Its `main` entry, which Jest would load, holds
// worklets compiled for Reanimated 2.
const SOURCE_PACKAGE_NAME = 'react-native-draggable-flatlist';

function selectNativeEntry(manifest) {
  return { ...manifest, main: manifest['react-native'] };
}

module.exports = function resolveModule(request, options) {
  return resolveWithWorklets(
    request,
    request === SOURCE_PACKAGE_NAME ? { ...options, packageFilter: selectNativeEntry } : options,
  );
};
