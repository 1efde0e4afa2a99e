import {mergeInto} from '../../journal/merging/merge';
import {readExport} from '../../journal/exchange/readExport';
import {setNow, startServices} from '../support';
import {readSchedule} from '../../journal/doses/history';
import {briefly, DAILY, phoneWith, secondPhone, syncPhones} from './support';

async function twoPhones() {
  const one = await phoneWith('2027-01-05T21:00');
  return [one, await secondPhone(one)];
}

describe('two phones', () => {
  test('a dose taken at the old time uses up the one at the new time', async () => {
    const phones = await twoPhones();
    await phones[0].change('2027-01-05T22:00', {times: ['20:00']});
    await phones[1].record('2027-01-06T08:00', 'taken');
    await syncPhones(...phones);
    for (const phone of phones) {
      expect(briefly(await phone.doses('2027-01-06'))).toEqual(['2027-01-06T08:00 taken']);
      expect((await phone.pending())[0]).toBe('2027-01-07T20:00');
    }
  });

  test('doses that one phone showed as missed go when it learns that the medication was stopped', async () => {
    const phones = await twoPhones();
    await phones[0].stop('2027-01-06T12:00');
    await phones[1].open('2027-03-01T12:00');
    await syncPhones(...phones);
    for (const phone of phones)
      expect(briefly(await phone.doses('2027-01-01', '2027-03-01'))).toEqual(['2027-01-06T08:00 missed']);
  });

  test('a stop on one holds against a correction and a later change on the other, and those stay too', async () => {
    const phones = await twoPhones();
    await phones[0].stop('2027-01-06T07:00');
    await phones[1].change('2027-01-07T12:00', {doseText: '120 mg'});
    await phones[1].journal.save('medication', {id: phones[1].id, substance: 'Dimethyl fumarate'});
    await syncPhones(...phones);
    for (const {journal, doses, pending} of phones) {
      expect([await doses('2027-01-01', '2027-02-01'), await pending()]).toEqual([[], []]);
      expect(await journal.list('medication')).toMatchObject([{substance: 'Dimethyl fumarate'}]);
      expect(await journal.count('medicationPlan')).toBe(3);
    }
  });

  test('taking back a mistaken Taken reaches the other phone', async () => {
    const phones = await twoPhones();
    await phones[0].record('2027-01-06T08:00', 'taken');
    await syncPhones(...phones);
    setNow('2027-01-06T08:05');
    await phones[0].journal.remove('doseEvent', (await phones[0].doses('2027-01-06'))[0].id);
    await syncPhones(...phones);
    expect(briefly(await phones[1].doses('2027-01-06'))).toEqual(['2027-01-06T08:00 due']);
  });
});

describe("a file with only the specification's fields", () => {
  async function restored(medication, doses) {
    const {journal} = await startServices();
    setNow('2027-01-06T10:00');
    const doseEvents = doses.map(([scheduledAt, status], index) => ({
      id: `d${index}`,
      medicationId: 'm',
      scheduledAt,
      status,
    }));
    const file = {format: 'ms-journal', version: 1, medications: [{...DAILY, id: 'm', ...medication}], doseEvents};
    await mergeInto(journal, await readExport(file));
    await mergeInto(journal, await readExport(file));
    return briefly(await readSchedule(journal, {from: '2027-01-01', to: '2027-01-06'}));
  }

  test("keeps its history, and this morning's dose does not use up tonight's", async () => {
    const doses = [
      ['2027-01-03T09:00:00+01:00', 'missed'],
      ['2027-01-05T08:00:00+01:00', 'due'],
      ['2027-01-06T08:00:00+01:00', 'taken'],
      ['2027-01-06T20:00:00+01:00', 'due'],
    ];
    expect(await restored({times: ['08:00', '20:00']}, doses)).toEqual([
      '2027-01-03T09:00 missed',
      '2027-01-05T08:00 missed',
      '2027-01-06T08:00 taken',
      '2027-01-06T20:00 due',
    ]);
  });

  test('a dose written in UTC is not filled in a second time', async () => {
    const doses = [['2027-01-06T07:00:00Z', 'taken']];
    expect(await restored({createdAt: '2027-01-06T06:00:00+01:00'}, doses)).toEqual(['2027-01-06T08:00 taken']);
  });
});
