/** A validation message that can be shown in any language: a translation key and its values, as text for zod. */
export const problem = (key, values) => JSON.stringify([key, values]);

export function describeProblem(message, t) {
  const [key, values] = message.startsWith('["') ? JSON.parse(message) : ['problem.invalid'];
  return t(key, values ?? {});
}

/** The first problem of each field, by its dotted path. */
export const problemsByField = zodError =>
  Object.fromEntries([...zodError.issues].reverse().map(issue => [issue.path.join('.'), issue.message]));
