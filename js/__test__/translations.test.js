import {files as german} from '../../json/de';
import {files as english} from '../../json/en';

const leaves = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : leaves(value, `${path}${key}.`),
  );

// A singular may spell out its count.
const shapeOf = files =>
  files
    .flatMap(file => leaves(file))
    .map(([key, text]) => [key, ...new Set(text.match(/{{(?!count)\w+/g)?.sort())].join(' '))
    .sort();

test('both languages have the same texts with the same values in them', () => {
  expect(shapeOf(german)).toEqual(shapeOf(english));
});

test('no text is defined twice', () => {
  const keys = english.flatMap(file => leaves(file)).map(([key]) => key);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
