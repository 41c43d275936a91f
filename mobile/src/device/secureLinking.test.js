import { expect, it } from 'vitest';
import { createSecureLinking } from './secureLinking';

it.each([
  ['HTTP://news.example/a?from=http://b.example', 'https://news.example/a?from=http://b.example'],
  ['https://news.example/a', 'https://news.example/a'],
  ['tel:+491713920042', 'tel:+491713920042'],
])('opens %s as %s', (url, expectedUrl) => {
  expect(createSecureLinking({ openUrl: (openedUrl) => openedUrl }).openUrl(url)).toBe(expectedUrl);
});
