import {screen} from '@testing-library/react-native';
import de from '../../../json/words/de.json';
import en from '../../../json/words/en.json';
import {GAMES} from '../../Game/games';
import {press, textsOf, type} from '../support';
import {say} from './players';
import {letPass, startGame} from './rounds';

/** Starts the first round that opens with this category, or with the clue for this word. */
function startWith(code, language, opening) {
  for (let seed = 0; ; seed++) {
    const {category, entry} = GAMES[code].rules.start(seed, {en, de}[language]);
    if ((category ?? entry.split('/')[0]) === opening) return startGame(code, {language, seed});
  }
}

const score = () => parseInt(textsOf('game.score')[0], 10);
const named = () => textsOf('game.named').flatMap(line => line.split(' · ').reverse());
const askedAbout = () => /^[“„](.*)[”“]/.exec(textsOf('game.says')[0])?.[1];

describe('category naming', () => {
  // Answers that are sent one after the other, those that count, and those that the player is asked about.
  test.each([
    ['en', 'Things in a kitchen', 'bread knife|knife|electric kettle', 'bread knife|knife|electric kettle', ''],
    ['en', 'Animals', 'beagle|eagle|house|horse|girafe', 'beagle|eagle|horse', 'house|girafe'],
    ['en', 'Animals', 'lion stag boa zebra|cat quokka numbat cow', 'lion|stag|boa|zebra|cat|cow', 'quokka|numbat'],
    ['en', 'Animals', 'xqzt, poodle, stag|quokka|Quokkas', 'poodle|stag', 'xqzt|quokka'],
    ['en', 'Animals', 'dog|table dog|dogs|bunny|rabbit', 'dog|bunny', 'table dog'],
    ['de', 'Tiere', 'Natter|Katze|Dackel|Löwin|Löwe|Dach|Karaffe', 'Natter|Katze|Dackel|Löwin', 'Dach|Karaffe'],
    ['de', 'Bäume und Blumen', 'Kastanienbaum|Kastanie|Trauerweide', 'Kastanienbaum|Trauerweide', ''],
  ])('%s, %s: %s', async (language, category, answers, counted, doubted) => {
    await startWith('categoryNaming', language, category);
    for (const answer of answers.split('|')) await say(answer);
    const asked = [];
    while (askedAbout()) {
      asked.push(askedAbout());
      await press('game.withdraw');
    }
    expect([named().join('|'), asked.join('|')]).toEqual([counted, doubted]);
    expect(score()).toBe(counted.split('|').length);
  });

  test('the player says whether two words are one answer or several', async () => {
    await startWith('categoryNaming', 'en', 'Things in a kitchen');
    await say('milk bottle, salt pepper');
    expect(textsOf('game.says')).toEqual(['“milk bottle”: how many answers?']);
    await press('game.insist', 'game.separate');
    await say('milk bottles');
    expect(textsOf('game.says')).toEqual(['You already have: milk bottle']);
    expect(named()).toEqual(['milk bottle', 'salt', 'pepper']);
  });

  test('what is still in doubt or in the box when the time is up is asked about before the score is stored', async () => {
    const {journal} = await startWith('categoryNaming', 'en', 'Animals');
    await say('quokka, xqzt');
    await type('game.answer', 'cat, numbat');
    await letPass(120);
    expect(textsOf('game.lastQuestion')[0]).toContain('quokka');
    expect(screen.queryByTestId('game.answer')).toBeNull();
    await press('game.insist', 'game.withdraw', 'game.insist');
    expect(await journal.list('gameResult')).toMatchObject([{score: 3}]);
  });
});

describe('word finding', () => {
  test.each([
    ['en', 'spoon', 'soon', 'spoom'],
    ['en', 'key', 'monkey', 'kye'],
    ['en', 'chess', 'cheese', 'chesss'],
    ['en', 'flour', 'floor', 'wheat flour'],
    ['en', 'kettle', 'nettle', 'electric kettle'],
    ['de', 'Schlüssel', 'Schüssel', 'Türschlüssel'],
    ['de', 'Zelt', 'Zeit', 'Zekt'],
    ['de', 'Thermometer', 'Barometer', 'Fieberthermometer'],
    ['de', 'Honig', 'König', 'Bienenhonig'],
  ])('%s, %s: "%s" is asked about and stays in the box, and "%s" scores', async (language, word, wrong, right) => {
    await startWith('wordFinding', language, word);
    await say(wrong);
    expect([score(), askedAbout()]).toEqual([0, wrong]);
    expect(screen.getByTestId('game.answer')).toHaveDisplayValue(wrong);
    await say(right);
    expect(score()).toBe(3);
  });

  test('"No" empties the box for another try at the same clue', async () => {
    await startWith('wordFinding', 'en', 'chess');
    await say('cheese');
    await press('game.withdraw');
    expect(screen.getByTestId('game.answer')).toHaveDisplayValue('');
    await say('chess');
    expect(score()).toBe(3);
  });
});
