module.exports = {
  // maplibre-gl and pmtiles use import.meta, which Metro's output cannot hold.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  // The plural rules have static blocks, which the preset does not take.
  plugins: ['@babel/plugin-transform-class-static-block'],
};
