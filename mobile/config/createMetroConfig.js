const { getDefaultConfig } = require('expo/metro-config')

/** Metro's settings for each Expo project that bundles the app, so that what is tried is compiled as what is shipped. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot)
  config.transformer.getTransformOptions = async () => ({
    transform: {
      // Babel compiles the imports, as in bare React Native and under Jest. Expo's own transform makes more bytecode.
      experimentalImportSupport: false,
      // Kept stores register themselves as they are imported, which must be before the start-up restores them.
      inlineRequires: false,
    },
  })
  return config
}
