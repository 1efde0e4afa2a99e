import {joinedDays} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';
import {hasKnownDay} from '../symptoms/trails';
import {dayInWords} from '../symptoms/wording';
import {latestInWords} from './counting';

function saidIn(circumstances) {
  const [fever, infection, none] = ['fever', 'infection', 'noInfection'].map(code => circumstances.includes(code));
  if (fever) return infection ? 'both' : 'fever';
  return infection ? 'infection' : none && 'none';
}

export const tellsOfFever = ({circumstances}) => ['both', 'fever', 'infection'].includes(saidIn(circumstances));

/** "Infection (23–29 May)", a line for each thing that `observations` say. Each has `at` and `circumstances`. */
export function feverInWords(observations, most, wording) {
  const {t, format} = wording;
  const told = observations.filter(({circumstances}) => saidIn(circumstances));
  const days = [...grouped(told, one => `${dayOf(one.at)} ${hasKnownDay(one)}`)]
    .sort(([one], [other]) => one.localeCompare(other))
    .map(([, own]) => ({...own[0], said: saidIn(own.flatMap(({circumstances}) => circumstances))}));
  return [...grouped(days, ({said}) => said)]
    .map(([said, own]) => {
      const rough = own.filter(one => !hasKnownDay(one)).map(({at, precision}) => dayInWords(at, precision, wording));
      const spans = joinedDays(own.filter(hasKnownDay).map(({at}) => dayOf(at))).map(format.days);
      return `${t(`report.fever.${said}`)} (${latestInWords([...rough, ...spans], most, String, wording)})`;
    })
    .join('\n');
}
