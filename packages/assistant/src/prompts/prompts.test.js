import { expect, it } from 'vitest';

const PORTABLE_KEYWORDS = [
  'type',
  'properties',
  'required',
  'additionalProperties',
  'items',
  'enum',
  'anyOf',
  'minimum',
  'maximum',
  'maxItems',
  'maxLength',
  'format',
  'pattern',
];
const MAX_PORTABLE_STRING_LENGTH = 1000;

const prompts = Object.values(import.meta.glob(['./*.js', '!./*.test.js'], { eager: true }))
  .flatMap((module) => Object.values(module))
  .filter((value) => value.jsonSchema);

const listSubschemas = (schema) => [
  schema,
  ...[...Object.values(schema.properties ?? {}), ...(schema.anyOf ?? []), schema.items]
    .filter(Boolean)
    .flatMap(listSubschemas),
];

// Other keywords are ignored by llama.cpp, or crash Ollama's model runner.
it.each(prompts)('$name uses only schema keywords that every supported server enforces', ({ jsonSchema }) => {
  for (const schema of listSubschemas(jsonSchema)) {
    expect(PORTABLE_KEYWORDS).toEqual(expect.arrayContaining(Object.keys(schema)));
    expect(schema.maxLength ?? 0).toBeLessThanOrEqual(MAX_PORTABLE_STRING_LENGTH);
    expect(schema.format ?? 'date').toBe('date');
    expect(schema.pattern ?? '^$').toMatch(/^\^[^\\]*\$$/);
    if ('minimum' in schema || 'maximum' in schema) expect(schema.type).toBe('integer');
    if (schema.type === 'object') {
      expect(schema).toMatchObject({ additionalProperties: false, required: Object.keys(schema.properties) });
    }
  }
});
