module.exports = (api) => ({
  // With lazy imports, Jest transforms and loads only the modules that a test uses.
  presets: [['babel-preset-expo', api.env('test') ? { lazyImports: true } : {}]],
});
