const { getDefaultConfig } = require('expo/metro-config');
const { iconSubsetFor } = require('./build/icons');

// Expo keeps Metro's cache in the system's temp folder, keyed by relative path, so checkouts share it.
const config = getDefaultConfig(__dirname);

if (process.env.SUBSET_ICONS) {
  config.resolver.resolveRequest = (context, request, platform) =>
    context.resolveRequest(context, iconSubsetFor(request) ?? request, platform);
}

module.exports = config;
