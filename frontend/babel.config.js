// maplibre-gl and pdf.js use import.meta, which Metro's output cannot hold.
module.exports = { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
