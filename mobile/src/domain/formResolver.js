import { toNestErrors } from '@hookform/resolvers';

/**
 * Returns a react-hook-form resolver for the zod `schema`. Metro resolves `@hookform/resolvers/zod` to its CommonJS
 * build, which would bundle a second copy of react-hook-form.
 */
export const createFormResolver = (schema) => (values, _context, options) => {
  const { data, error } = schema.safeParse(values);
  if (!error) return { values: data, errors: {} };
  const errorsByPath = {};
  for (const { path, code, message } of error.issues) errorsByPath[path.join('.')] ??= { type: code, message };
  return { values: {}, errors: toNestErrors(errorsByPath, options) };
};
