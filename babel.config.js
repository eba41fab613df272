module.exports = api => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Paper's plugin bundles and evaluates only the components that are imported.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
