import {grouped, unique} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';
import {statisticsOf} from '../observations/statistics';
import {occurrencesOf, regionsOf} from '../symptoms/trails';
import {durationInWords, intensityInWords, regionsInWords, typeInWords} from '../symptoms/wording';
import {intensityStrip} from './strip';

const NOTES_SHOWN = 3;

/** "left hand (12); right hand (3)", the most frequent first. */
const countedInWords = (items, inWords) =>
  [...grouped(items, String).values()]
    .sort((one, other) => other.length - one.length)
    .map(own => `${inWords(own[0])} (${own.length})`)
    .join('; ');

function placesInWords(trails, wording) {
  const places = trails.map(regionsOf);
  const inWords = regions => regionsInWords(regions, wording);
  if (unique(places.map(String)).length === 1) return inWords(places[0]);
  return countedInWords(
    places.filter(regions => regions.length > 0),
    inWords,
  );
}

/** Short episodes of one type, counted together. The group comes from `trailsByType`. */
export function episodesEntry({type, trails, days}, axis, wording) {
  const {t, format} = wording;
  const observations = trails.flatMap(trail => trail.observations);
  const ratings = statisticsOf(observations.map(({intensity}) => intensity));
  const lengths = statisticsOf(trails.map(({symptom}) => symptom.durationMinutes));
  const fromTo = ({min, max}, inWords) =>
    min === max ? inWords(min) : t('report.episodes.fromTo', {min: inWords(min), max: inWords(max)});
  const circumstances = countedInWords(
    trails.flatMap(({symptom}) => symptom.circumstances),
    code => t(`codes.circumstance.${code}`),
  );
  const occurrences = occurrencesOf(trails);
  const noted = observations.filter(({note}) => note.trim() !== '');
  return {
    title: typeInWords(type, wording),
    facts: [
      placesInWords(trails, wording),
      t('report.episodes.count', {episodes: trails.length, count: days}),
      occurrences ? t('report.episodes.inAll', {times: t('symptom.times', {count: occurrences})}) : '',
      t(type === 'fall' ? 'report.episodes.hurt' : 'report.episodes.ratings', {
        ratings: fromTo(ratings, String),
        average: format.number(ratings.average, 1),
      }),
    ],
    detail: joinFilled(
      [
        joinFilled([
          type !== 'fall' &&
            t(lengths.min === 0 ? 'report.episodes.eachLasting' : 'report.episodes.each', {
              length: fromTo(lengths, minutes => durationInWords(minutes, wording)),
            }),
          format.days({from: trails[0].from, to: trails.at(-1).from}),
        ]),
        circumstances && t('report.symptom.circumstances', {circumstances}),
        noted.length > NOTES_SHOWN && t('report.episodes.notes', {shown: NOTES_SHOWN, notes: noted.length}),
      ],
      '\n',
    ),
    lines: noted.slice(-NOTES_SHOWN).map(({at, intensity, note}) => ({
      label: format.day(dayOf(at)),
      value: intensityInWords(intensity, wording),
      note,
    })),
    regions: unique(trails.flatMap(regionsOf)),
    // No line joins one episode to the next, not even within a day.
    strip: {...intensityStrip(trails, axis), joinDays: -1},
  };
}
