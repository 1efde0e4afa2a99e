const withoutLetter = (word, place) => word.slice(0, place) + word.slice(place + 1);

function areKeysClose(keyboard, ...letters) {
  const [one, other] = letters.map(letter => {
    const row = keyboard.findIndex(keys => keys.includes(letter));
    return {row, column: keyboard[row]?.indexOf(letter)};
  });
  return Math.abs(one.row - other.row) <= 1 && Math.abs(one.column - other.column) <= 1;
}

/**
 * Whether a finger that meant `word` could have made `typed` of it: by repeating keys, or by leaving one out,
 * swapping two, or touching a key nearby. Both are plain letters.
 */
export function isSlipOf(word, typed, keyboard) {
  let at = 0;
  while (at < word.length && word[at] === typed[at]) at++;
  const isNear = letter => areKeysClose(keyboard, typed[at], letter);
  return (
    typed === withoutLetter(word, at) ||
    typed === word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2) ||
    (withoutLetter(typed, at) === withoutLetter(word, at) && isNear(word[at])) ||
    (withoutLetter(typed, at) === word && (isNear(word[at]) || isNear(word[at - 1]))) ||
    (at > 0 && new RegExp(`^${[...word].join('+')}+$`).test(typed))
  );
}
