/** Returns antd form rules that apply the zod `schema` which the backend applies too. */
export function createSchemaRules(schema, message) {
  return [{ validator: (_rule, value) => schema.parseAsync(value), message }];
}
