module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Leaves Paper's unused components out of the release bundle.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
