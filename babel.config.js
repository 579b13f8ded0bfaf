module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Leaves Paper's unused components out. It changes which of Paper's files are loaded,
    // so it is not limited to production: Jest must load the same files as a release.
    plugins: ["react-native-paper/babel"],
  };
};
