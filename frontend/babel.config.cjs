// Babel turns imports into requires (see config/metro.cjs). Each option takes bytes off a module.
module.exports = {
  // Metro's inline requires already make imports lazy.
  presets: [["babel-preset-expo", { lazyImports: false }]],
  assumptions: { enumerableModuleMeta: true },
};
