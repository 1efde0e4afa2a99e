import {today} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';
import {openQuestions, readComingVisits} from '../visits';
import {restInWords} from './counting';

const MOST_OTHERS = 10;

const byVisit = questions => [...grouped(questions, ({appointment}) => appointment.id).values()];

/** The open questions as `{coming, others}`: those of today's or the next visit, and the rest, newest visit first. */
export async function readQuestions(journal) {
  const [all, {todays, next}] = await Promise.all([openQuestions(journal), readComingVisits(journal, today())]);
  const asked = all.filter(({text}) => text.trim() !== '');
  const isComing = ({appointment}) =>
    (todays.length > 0 ? todays : [next]).some(one => one?.record.id === appointment.id);
  return {
    coming: asked.filter(isComing),
    others: byVisit(asked.filter(one => !isComing(one)))
      .reverse()
      .flat(),
  };
}

export function questionsInWords({coming, others}, wording) {
  const {t, format} = wording;
  const dayOfVisit = ({startsAt}) => format.day(dayOf(startsAt));
  const entries = byVisit(coming).map(own => {
    const [{appointment, doctor}] = own;
    return {
      title: doctor?.name ?? t('codes.kind.appointment'),
      subtitle: joinFilled([dayOfVisit(appointment), appointment.type]),
      lines: own.map(({text}, index) => ({label: `${index + 1}.`, text})),
    };
  });
  const lines = others
    .slice(0, MOST_OTHERS)
    .map(({appointment, doctor, text}) => ({label: `${joinFilled([dayOfVisit(appointment), doctor?.name])}:`, text}));
  return {
    entries: lines.length > 0 ? [...entries, {title: t('report.otherVisits'), lines}] : entries,
    rest: restInWords('questions', others, MOST_OTHERS, wording),
  };
}
