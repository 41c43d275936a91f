import { z } from 'zod';

export const LANGUAGES = ['en', 'de'];

export const languageSchema = z.enum(LANGUAGES);
export const idSchema = z.string().regex(/^[\w.:-]{1,100}$/);
export const dateSchema = z.iso.date();
export const dateTimeSchema = z.iso.datetime({ offset: true });
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const hexColorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);
