/** Saves a record, and gives with it a function that takes the save back. */
export const saveWithUndo = (journal, kind, values) =>
  journal.transaction(async writer => {
    const before = values.id ? await writer.get(kind, values.id) : null;
    const record = await writer.save(kind, values);
    return {record, undo: () => (before ? journal.save(kind, before) : journal.remove(kind, record.id))};
  });
