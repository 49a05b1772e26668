// An install without scripts has applied no patches, and no native project may be built like that.
const { execFileSync } = require('node:child_process');
const { withDangerousMod } = require('expo/config-plugins');

function applyPatches(native) {
  execFileSync(process.execPath, [require.resolve('../scripts/patch.js')]);
  return native;
}

module.exports = (config) =>
  withDangerousMod(withDangerousMod(config, ['android', applyPatches]), ['ios', applyPatches]);
