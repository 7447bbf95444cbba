module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves Paper's unused components out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest can't run `import()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
