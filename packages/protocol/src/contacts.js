import { z } from 'zod';
import { idSchema } from './primitives.js';

/** The text fields of a contact with their maximum lengths. */
export const CONTACT_FIELD_LENGTHS = { name: 200, company: 200, role: 200, email: 254, phone: 100, address: 500 };
export const CONTACT_FIELDS = Object.keys(CONTACT_FIELD_LENGTHS);

const createFieldSchema = (field) => z.string().max(CONTACT_FIELD_LENGTHS[field]);

/** A contact that the user shares with the assistant for one turn. */
export const sharedContactSchema = z.object({
  ...Object.fromEntries(CONTACT_FIELDS.map((field) => [field, createFieldSchema(field).nullish()])),
  id: idSchema,
  name: createFieldSchema('name'),
});
