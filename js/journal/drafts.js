/** Where an editor keeps what is not saved yet. `name` is the record's id, or stands for a new record. */
export const draftKey = (kind, name = 'new') => `draft.${kind}.${name}`;

/** The keys of a kind's drafts whose name holds one of these parents' ids. */
export const readDraftKeysUnder = async (reader, kind, parentIds) =>
  (await reader.listLocal(draftKey(kind, '*')))
    .map(([key]) => key)
    .filter(key => parentIds.some(id => `${key}.`.includes(`.${id}.`)));

/** Takes these fields out of a draft, and those that a new record's draft only left empty. */
export async function dropFromDraft(writer, key, names) {
  const draft = await writer.getLocal(key);
  if (!draft) return;
  const isSaid = value => draft.seen || (value !== null && value.length !== 0);
  const left = Object.entries(draft.values).filter(([name, value]) => !names.includes(name) && isSaid(value));
  const values = Object.fromEntries(left);
  const seen = draft.seen && Object.fromEntries(left.map(([name]) => [name, draft.seen[name]]));
  await writer.setLocal(key, left.length > 0 ? {...draft, values, seen} : null);
}
