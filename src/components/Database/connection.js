/** An op-sqlite database as the connection that the journal expects. */
export const connectionTo = database => ({
  query: async (sql, values = []) => (await database.execute(sql, values)).rows,
  close: () => database.closeAsync(),
});
