/** Where an editor keeps what is not saved yet. `name` is the record's id, or stands for a new record. */
export const draftKey = (kind, name = 'new') => `draft.${kind}.${name}`;
