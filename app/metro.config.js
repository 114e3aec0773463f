const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { serverUrl } = require('./build-settings.json');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // The shared packages and node_modules are at the repository's root.
  watchFolders: [path.resolve(__dirname, '..')],
  transformer: {
    // The one hook that knows whether a bundle is for release.
    async getTransformOptions(entryFiles, options, getDependenciesOf) {
      if (!options.dev && serverUrl && !serverUrl.startsWith('https://')) {
        throw new Error(`A release needs an HTTPS serverUrl in build-settings.json: ${serverUrl}`);
      }
      // The defaults load a module on first use. The camera relies on that: on Android it reads
      // its device list once, at import, and just after launch that list can still be empty.
      return defaults.transformer.getTransformOptions(entryFiles, options, getDependenciesOf);
    },
  },
});
