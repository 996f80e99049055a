const { getDefaultConfig } = require('expo/metro-config');
const { iconSubsetFor } = require('./build/icons');
const { substituteFor } = require('./build/substitutes');

// Expo keeps Metro's cache in the system's temp folder, keyed by relative path, so checkouts share it.
const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, request, platform) => {
  if (platform !== 'web') return context.resolveRequest(context, request, platform);
  const icons = process.env.SUBSET_ICONS ? iconSubsetFor(request) : undefined;
  return context.resolveRequest(
    context,
    icons ?? substituteFor(context.originModulePath, request) ?? request,
    platform,
  );
};

module.exports = config;
