import {KINDS} from '../journal/kinds';
import {isFiltered} from './filters';

/** The timeline opens on what has happened, unless the user is looking for something. */
function withVisitsFolded({entries, filter}, today) {
  const isComing = ({kind, day}) => kind === 'appointment' && day > today;
  const members = isFiltered(filter) ? [] : entries.filter(isComing).reverse();
  if (members.length === 0) return entries;
  return [{key: 'coming', kind: 'appointment', members}, ...entries.filter(entry => !isComing(entry))];
}

/**
 * The list's items, each with its `key` and the index of its `page`: `{heading}` for a day, and `{entry}` for a row.
 * The members of a row whose key is among `openKeys` follow it, and have it as their `group`.
 */
export function flatRows(pages, {today, openKeys, wording}) {
  const rows = [];
  let lastHeading;
  pages.forEach((content, page) => {
    for (const entry of withVisitsFolded(content, today)) {
      const {key, kind, day, record, isEnd, members} = entry;
      const ownWords = !isEnd && KINDS[kind].timeline.heading?.(record, wording);
      if ((ownWords || day) !== lastHeading) rows.push({key: `above ${key}`, page, heading: {day, ownWords}});
      lastHeading = ownWords || day;
      const isOpen = members && openKeys.includes(key);
      rows.push({key, page, entry, isOpen});
      if (isOpen) rows.push(...members.map(member => ({key: member.key, page, entry: member, group: entry})));
    }
  });
  return rows;
}
