import {briefly, enterMedication, phoneOf} from '../Medication/support';
import {openApp, press, setNow, textsOf} from '../support';

test("acceptance check 5: yesterday's dose with no action shows as missed", async () => {
  await openApp({
    async seed(services) {
      const {id} = await enterMedication(services, '2027-01-05T07:00', {endDate: '2027-01-05'});
      setNow('2027-01-05T08:30');
      await services.opened.emit({});
      expect(briefly(await phoneOf(services, id).doses('2027-01-05'))).toEqual(['2027-01-05T08:00 due']);
      setNow('2027-01-06T20:01');
    },
  });
  await press('tab.medications', 'medication.history');
  expect(textsOf('dose.card')).toEqual(['08:00 Tecfidera | 240 mg · Capsule | Missed (nothing recorded)']);
});
