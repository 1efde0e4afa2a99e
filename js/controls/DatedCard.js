import {KINDS} from '../journal/kinds';
import {dayOf} from '../utilities/moments';
import {joinFilled} from '../utilities/text';
import {Card} from './Card';
import {useWording} from './services';

/** A record's card with its day, for lists that have no heading for each day. */
export function DatedCard({kind, record, parent, ...card}) {
  const wording = useWording();
  const {summary, timeline, when} = KINDS[kind];
  const {detail, ...words} = summary({record, parent}, wording);
  const day = wording.format.day(dayOf(when?.(record) ?? record.createdAt));
  return <Card icon={timeline.icon} {...words} detail={joinFilled([day, detail])} {...card} />;
}
