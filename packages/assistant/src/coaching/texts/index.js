import { customer as germanCustomer } from './de/customer.js';
import { feedback as germanFeedback } from './de/feedback.js';
import { live as germanLive } from './de/live.js';
import { personas as germanPersonas } from './de/personas.js';
import { customer as englishCustomer } from './en/customer.js';
import { feedback as englishFeedback } from './en/feedback.js';
import { live as englishLive } from './en/live.js';
import { personas as englishPersonas } from './en/personas.js';

export const TEXTS = {
  en: {
    customer: englishCustomer,
    personas: englishPersonas,
    feedback: englishFeedback,
    live: englishLive,
    formatQuote: (text) => `“${text}”`,
  },
  de: {
    customer: germanCustomer,
    personas: germanPersonas,
    feedback: germanFeedback,
    live: germanLive,
    formatQuote: (text) => `„${text}“`,
  },
};
