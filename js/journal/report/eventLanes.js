// The overview's lanes under the symptoms.
import {earlierDay, joinedDays, laterDay} from '../../utilities/days';
import {grouped, unique} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';
import {nameInWords} from '../doses/wording';
import {lastDayOfCourse} from '../kinds/therapyCourse';
import {latestInWords} from './counting';

const MOST = {described: 12, captioned: 3, medications: 2};

const FORMS_WITH_A_LANE = ['injection', 'infusion'];

const onDay = day => ({from: day, to: day});
const isSteroid = ({kind}) => kind === 'corticosteroid';

/** One event for each day of `named`, which holds `[day, name]`. */
const byDay = named =>
  [...grouped(named, ([day]) => day)]
    .sort(([one], [other]) => one.localeCompare(other))
    .map(([day, own]) => ({...onDay(day), name: joinFilled(unique(own.map(([, name]) => name)), ', ')}));

function changesOf({medications, courses}, range, wording) {
  const ofMedications = (medications?.changes ?? []).map(({day, medication}) => [
    day,
    nameInWords(medication, wording),
  ]);
  const ofCourses = (courses?.within ?? [])
    .filter(course => !isSteroid(course))
    .flatMap(course => [course.startDate, lastDayOfCourse(course)].map(day => [day, course.substance]));
  return byDay([...ofMedications, ...ofCourses.filter(([day]) => day >= range.from && day <= range.to)]);
}

export function eventLanes({range, parts}, wording) {
  const {t, format} = wording;
  const {symptoms, courses, doses, results, visits = []} = parts;

  function lane(title, sign, events) {
    const inWords = event => joinFilled([format.days(event), event.name && `(${event.name})`], ' ');
    return {
      title,
      description: `${title}: ${latestInWords(events, MOST.described, inWords, wording)}`,
      events: events.map(({from, to, sign: ownSign = sign}) => ({
        from: laterDay(from, range.from),
        to: earlierDay(to, range.to),
        sign: ownSign,
        caption: events.length <= MOST.captioned && format.days({from, to}),
      })),
    };
  }
  const named = (code, sign, events) => lane(t(`report.lane.${code}`), sign, events);

  const steroids = (courses?.within ?? [])
    .filter(isSteroid)
    .map(course => ({from: course.startDate, to: lastDayOfCourse(course), name: course.substance}));
  const spaced = (doses?.medications ?? [])
    .filter(({form, spacedDoses}) => FORMS_WITH_A_LANE.includes(form) && spacedDoses.length > 0)
    .sort((one, other) => one.spacedDoses.length - other.spacedDoses.length)
    .slice(0, MOST.medications);
  const doseEvent = ({day, status}) => ({...onDay(day), sign: status, name: t(`report.sign.${status}`)});
  const scans = (results?.within ?? []).filter(({kind}) => kind === 'mri');
  return [
    named('steroids', 'block', steroids),
    named('changes', 'change', changesOf(parts, range, wording)),
    ...spaced.map(counts => lane(nameInWords(counts, wording), null, counts.spacedDoses.map(doseEvent))),
    named('fever', 'block', joinedDays((symptoms?.fever ?? []).map(({at}) => dayOf(at)))),
    named('mri', 'scan', byDay(scans.map(({date}) => [date]))),
    named('visits', 'visit', byDay(visits.map(({startsAt}) => [dayOf(startsAt)]))),
  ].filter(({events}) => events.length > 0);
}
