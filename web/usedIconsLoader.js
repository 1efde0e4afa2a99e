// Cuts the icon font and its table of names down to the icons whose names stand in the app's source.
const fs = require('node:fs');
const path = require('node:path');
const glyphs = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const subsetFont = require('subset-font');

const SOURCE = path.join(__dirname, '../js');

function usedGlyphs() {
  const names = fs
    .readdirSync(SOURCE, {recursive: true})
    .filter(file => file.endsWith('.js') && !file.includes('__test__'))
    .flatMap(file => fs.readFileSync(path.join(SOURCE, file), 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []);
  return Object.fromEntries(
    names
      .filter(name => Object.hasOwn(glyphs, name))
      .sort()
      .map(name => [name, glyphs[name]]),
  );
}

module.exports = async function usedIconsLoader(file) {
  this.addContextDependency(SOURCE);
  const used = usedGlyphs();
  if (this.resourcePath.endsWith('.json')) return JSON.stringify(used);
  return subsetFont(file, String.fromCodePoint(...Object.values(used)), {targetFormat: 'sfnt'});
};
module.exports.raw = true;
