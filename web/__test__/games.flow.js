const {inEveryLook, test} = require('./support');

/** A move or two in each game, which leave it showing a verdict. */
const MOVES = {
  cardPairs: app => app.tap('game.card').then(() => app.tap('game.card', {index: 4})),
  numberSpan: app => app.tapAll('game.proceed', 'game.digit.4'),
  targetTapping: app => app.tap('game.sign'),
  stroopColours: app => app.tap('game.colour.red'),
  wordFinding: app => app.tap('game.choices'),
  categoryNaming: app => app.fill('game.answer', 'komodo dragon').then(() => app.tap('game.submit')),
  mentalRotation: app => app.tap('game.option.0'),
  pathRecall: app => app.tapAll('game.proceed', 'game.square', 'game.proceed'),
};

inEveryLook(() => {
  test('exercises and info are accessible', async ({app}) => {
    await app.start();
    await app.tap('tab.exercises');
    await app.expectAccessible('exercises-empty');
    await app.tap('exercises.add');
    await app.fill('exercise.name', 'Leg press');
    await app.fill('exercise.machine', 'Machine 4');
    await app.tap('exercise.category.strength');
    await app.expectAccessible('exerciseEditor');
    await app.tap('exercise.save');
    await app.get('exercise.row').waitFor();
    await app.expectAccessible('exercises');
    await app.tapAll('exercise.row', 'exercise.log');
    await app.fill('session.set.1.reps', '10');
    await app.tapAll('session.addSet', 'session.save');
    await app.expectAccessible('session-problem');
    await app.fill('session.set.1.weightKg', '30');
    await app.fill('session.set.2.weightKg', '32,5');
    await app.tap('session.save');
    await app.get('session.row').waitFor();
    await app.expectAccessible('exercise');
    await app.tapAll('tab.more', 'more.info');
    await app.expectAccessible('info');
    await app.tap('info.article.nutrition');
    await app.expectAccessible('article');
    await app.tapAll('screen.back', 'info.emergency', 'emergency.edit');
    await app.fill('emergencyInfo.allergies', 'Penicillin');
    await app.fill('emergencyInfo.contactPhone', '030 12345');
    await app.expectAccessible('emergencyEditor');
    await app.tap('emergencyInfo.save');
    await app.get('emergencyCard.call').waitFor();
    await app.expectAccessible('emergency');
  });

  test('the games are accessible', async ({app, page}) => {
    test.slow();
    await page.clock.install();
    await app.start();
    await app.tapAll('tab.more', 'more.games');
    await app.expectAccessible('games');
    for (const [code, move] of Object.entries(MOVES)) {
      await app.tap(`games.${code}`);
      await app.expectAccessible(`${code}-how`);
      await app.tap('game.start');
      await app.expectAccessible(code);
      // A game takes a quick touch where "Start" was for a repeated one.
      await page.waitForTimeout(300);
      await move(app);
      await app.expectAccessible(`${code}-moved`);
      await app.tapAll('game.pause', 'game.leave');
    }
    await app.tapAll('games.stroopColours', 'game.start', 'game.pause');
    await app.expectAccessible('game-paused');
    await app.tap('game.resume');
    await page.clock.runFor(60000);
    await app.get('game.scores').waitFor();
    await app.expectAccessible('game-outcome');
    await app.tap('game.scores');
    await app.expectAccessible('game-scores');
  });
});
