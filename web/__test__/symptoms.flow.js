const {inEveryLook, test} = require('./support');

inEveryLook(() =>
  test('the symptom editor, quick logging and History are accessible', async ({app}) => {
    await app.start();
    await app.tapAll('today.logSymptom', 'symptom.save');
    await app.expectAccessible('symptom-problems');
    await app.tapAll('symptom.group.leftLeg', 'symptom.region.rightHand', 'symptom.view.back');
    await app.expectAccessible('symptom-back');
    await app.tap('symptom.view.list');
    await app.expectAccessible('symptom-list');
    await app.tap('symptom.view.front');
    await app.expectAccessible('symptom-front');
    await app.tapAll('symptom.type.more', 'symptom.type.numbness', 'symptom.intensity.5');
    await app.expectAccessible('symptom-what');
    await app.tapAll('symptom.start.yesterday', 'symptom.duration.amount', 'symptom.duration.more');
    await app.expectAccessible('symptom-when');
    await app.tapAll('symptom.duration.ongoing', 'symptom.newOrWorse');
    await app.expectAccessible('symptom-more');
    await app.tapAll(
      'symptom.save',
      'tab.today',
      'today.logSymptom',
      'symptom.region.leftEye',
      'symptom.type.blurredVision',
    );
    await app.tapAll(
      'symptom.intensity.3',
      'symptom.start.yesterday',
      'symptom.duration.30',
      'symptom.save',
      'tab.today',
    );
    await app.tapAll('checkIn.fatigue.6', 'checkIn.save', 'ongoing.same');
    await app.expectAccessible('today-ongoing');
    await app.tapAll('ongoing.changed', 'quick.newOrWorse');
    await app.expectAccessible('quick-changed');
    await app.tapAll('quick.intensity.7', 'ongoing.ended');
    await app.expectAccessible('quick-ended');
    await app.tapAll('sheet.close', 'ongoing.card');
    await app.expectAccessible('symptom-course');
    await app.tapAll('screen.back', 'tab.timeline');
    await app.expectAccessible('timeline-symptoms');
    await app.tapAll('tab.more', 'more.history');
    await app.expectAccessible('history');
    await app.tap('history.region.leftFoot');
    await app.expectAccessible('history-region');
  }),
);
