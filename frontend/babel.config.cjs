/** Metro's inline requires put off every import until its first use, except a default one. */
const LARGE_DEFAULT_IMPORTS = /\.json$|^(axios|react-native-(qrcode-svg|toast-message))$/;

// Babel turns imports into requires (see config/metro.cjs). Each option takes bytes off a module.
module.exports = {
  presets: [["babel-preset-expo", { lazyImports: (name) => LARGE_DEFAULT_IMPORTS.test(name) }]],
  assumptions: { enumerableModuleMeta: true },
};
