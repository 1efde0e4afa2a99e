import {unique} from '../../utilities/lists';
import {capitalized, joinFilled} from '../../utilities/text';
import {statisticsOf} from '../observations/statistics';
import {affectedDays} from '../symptoms/affectedDays';
import {hasKnownDay, regionsOf} from '../symptoms/trails';
import {durationInWords, intensityInWords, regionsInWords, spanInWords} from '../symptoms/wording';
import {countedInWords} from './counting';
import {nameOf} from './subjectWording';
import {circumstancesOf} from './trailEntry';

const MOST = {listed: 5, marked: 3, places: 4};

function countsInWords({type, trails}, range, wording) {
  const {t, format} = wording;
  const fromTo = ({min, max}, inWords) =>
    min === max ? inWords(min) : t('report.episodes.fromTo', {min: inWords(min), max: inWords(max)});
  const ratings = statisticsOf(trails.flatMap(({observations}) => observations.map(({intensity}) => intensity)));
  const measured = trails.map(({symptom}) => symptom).filter(one => one.startPrecision === one.endPrecision);
  const lengths = type !== 'fall' && statisticsOf(measured.map(({durationMinutes}) => durationMinutes));
  return joinFilled([
    trails.every(({entry}) => hasKnownDay(entry)) && t('report.episodes.days', {count: affectedDays(trails, range)}),
    t(type === 'fall' ? 'report.episodes.hurt' : 'report.episodes.ratings', {
      ratings: fromTo(ratings, String),
      average: format.number(ratings.average, 1),
    }),
    lengths && t('report.episodes.each', {length: fromTo(lengths, minutes => durationInWords(minutes, wording))}),
  ]);
}

/** The short symptoms of one type: a few each by itself, and more counted together. Their days are in the overview. */
export function episodesEntry(subject, range, wording) {
  const {type, trails, marks} = subject;
  const isMarked = ({observations}) => observations.some(one => marks.includes(one));
  const isCounted = trails.length > MOST.listed;
  const places = trails.map(regionsOf);
  const differ = unique(places.map(String)).length > 1;
  const inWords = regions => regionsInWords(regions, wording);
  const regions = unique(places.flat());
  const said = [
    isCounted && countsInWords(subject, range, wording),
    isCounted &&
      differ &&
      countedInWords(
        places.filter(({length}) => length > 0),
        MOST.places,
        wording,
        inWords,
      ),
    circumstancesOf(
      trails.flatMap(({observations}) => observations),
      wording,
    ),
  ];
  return {
    ...nameOf(subject, wording),
    detail: said.filter(Boolean).map(capitalized).join('\n'),
    lines: (isCounted ? trails.filter(isMarked).slice(-MOST.marked) : trails).map(trail => ({
      label: spanInWords(trail.symptom, wording, null),
      value: intensityInWords(trail.highest.intensity, wording, type),
      text: joinFilled([differ && inWords(regionsOf(trail)), isMarked(trail) && wording.t('report.sign.mark')]),
    })),
    maps: regions.length > 0 ? [{regions, caption: differ ? wording.t('report.episodes.allPlaces') : ''}] : [],
  };
}
