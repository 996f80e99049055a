const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { iconSubsetFor } = require('./build/icons');

// Expo keeps Metro's cache in the system's temp folder, keyed by relative path, so checkouts share it.
const config = getDefaultConfig(__dirname);

const webStyleSheet = path.join('react-native-web', 'dist', 'exports', 'StyleSheet', 'index.js');

/** The file that the web build uses in place of a library's own, if any. */
function webReplacement(importer, request) {
  if (request === './preprocess' && importer.endsWith(webStyleSheet)) {
    return path.join(__dirname, 'build', 'mirroredStyles.js');
  }
  return process.env.SUBSET_ICONS ? iconSubsetFor(request) : undefined;
}

config.resolver.resolveRequest = (context, request, platform) => {
  const replacement = platform === 'web' ? webReplacement(context.originModulePath, request) : undefined;
  return context.resolveRequest(context, replacement ?? request, platform);
};

module.exports = config;
