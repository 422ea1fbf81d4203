import type { ZodType } from 'zod';

/** Returns a formik `validate` function that gives each field that `schema` rejects its text from `messages`. */
export function validateWithSchema<Values extends object>(
  schema: ZodType,
  messages: Record<string, string>,
): (values: Values) => Record<string, string> {
  return values => {
    const issues = schema.safeParse(values).error?.issues ?? [];
    const fieldNames = issues.map(issue => String(issue.path[0]));
    return Object.fromEntries(fieldNames.map(name => [name, messages[name]]));
  };
}
