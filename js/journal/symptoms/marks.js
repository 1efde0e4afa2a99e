import {today} from '../../utilities/days';
import {readUntoldUpdates} from './readTrails';

/** Whether an observation, if there is one, is marked new or worse and no doctor has been told of it. */
export const isUntold = observation => Boolean(observation?.isNewOrWorse) && !observation.toldDoctorOn;

/** Notes it on each of the symptom's marks so far. A later mark then brings the advice back by itself. */
export async function noteDoctorTold(writer, symptom) {
  const toldDoctorOn = today();
  if (isUntold(symptom)) await writer.save('symptom', {id: symptom.id, toldDoctorOn});
  const updates = await readUntoldUpdates(writer, symptom.id);
  await writer.saveAll(
    'symptomUpdate',
    updates.map(({id}) => ({id, toldDoctorOn})),
  );
}
