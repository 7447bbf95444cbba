const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);

// The settings and the app's version are inlined into cached modules, so others need another cache.
const settings = Object.entries(process.env).filter(
  ([name]) => name.startsWith('EXPO_PUBLIC_') && name !== 'EXPO_PUBLIC_PROJECT_ROOT',
);
config.cacheVersion = JSON.stringify([version, settings.sort()]);
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.build[\\/]/].flat();

// The MEDIA_STORE setting names a module that takes the place of the app's empty one.
const MEDIA_STORE = process.env.MEDIA_STORE;
config.resolver.resolveRequest = (context, name, platform) => {
  const isReplaced = MEDIA_STORE && name === '@/services/media/mediaStore';
  const chosen = isReplaced ? path.resolve(__dirname, MEDIA_STORE) : name;
  return context.resolveRequest(context, chosen, platform);
};

module.exports = config;
