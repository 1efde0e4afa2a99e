import {Card, useWording} from '../../controls';
import {summaryOf} from '../../journal/entries';
import {KINDS} from '../../journal/kinds';
import {circumstancesInWords} from '../../journal/symptoms/circumstances';
import {typeInWords} from '../../journal/symptoms/wording';
import {AdviceLine} from '../../Symptom/DoctorAdvice';
import {unique} from '../../utilities/lists';
import {joinFilled} from '../../utilities/text';

const ICONS = {symptomUpdate: 'pulse', exerciseSession: 'human-handsup', appointment: 'calendar-clock'};

function nameOf({kind, record, parent}, wording) {
  if (kind === 'symptomUpdate') return `${typeInWords(parent.type, wording)}\u00a0${record.intensity}`;
  return summaryOf(kind, {record, parent}, wording).title;
}

/** The circumstances that were noted with every rating of a round. */
const sharedCircumstances = members =>
  members.map(({record}) => record.circumstances ?? []).reduce((all, own) => all.filter(code => own.includes(code)));

function roundInWords(kind, members, wording) {
  const {t, format} = wording;
  const inTime = [...members].sort((one, other) => one.instant - other.instant);
  const times = [inTime[0], inTime.at(-1)].map(({record}) => format.time(KINDS[kind].when(record)));
  return {
    title: t(`timeline.group.${kind}`, {count: unique(members.map(({parent}) => parent.id)).length}),
    detail: joinFilled([unique(times).join(' – '), circumstancesInWords(sharedCircumstances(members), wording)]),
    text: unique(members.map(member => nameOf(member, wording))).join(', '),
  };
}

const visitsInWords = (members, {t, format}) => ({
  title: t('timeline.group.appointment', {count: members.length}),
  detail: t('timeline.nextOn', {moment: format.moment(members[0].record.startsAt)}),
});

/** A row that opens to its members: a round of ratings or exercises, or the coming visits. */
export function GroupCard({entry: {kind, members}, isOpen, onPress}) {
  const wording = useWording();
  return (
    <Card
      icon={ICONS[kind]}
      {...(kind === 'appointment' ? visitsInWords(members, wording) : roundInWords(kind, members, wording))}
      extra={members.some(({record}) => record.isNewOrWorse && !record.toldDoctorOn) && <AdviceLine />}
      aria-expanded={isOpen}
      onPress={onPress}
      testID="timeline.row"
    />
  );
}
