import { createDemoSalesSource } from '@roadlark/assistant';
import { afterEach, expect, it, vi } from 'vitest';
import { runConversation } from '../../../test/support/turns.js';
import { ON_DEVICE_PLATFORMS, createVoiceHarness } from '../../../test/support/voice.js';

const salesSource = createDemoSalesSource({ today: '2027-03-17' });

afterEach(() => vi.useRealTimers());

it.each([
  ['en', 'question', 'Top 5 customers last year'],
  ['en', 'question', 'Revenue this year versus last year'],
  ['en', 'question', 'When did Hotel Möwenkai last order?'],
  ['en', 'offer', 'Offer for Lindtal & Co. KG: 40 crates at 18.50 euros each, 5 percent discount.'],
  ['en', 'report', 'Visited Lindtal GmbH. Call Dr. Lang on 3 May at 2:30 pm. Send 20 samples tomorrow.'],
  ['de', 'question', 'Umsatz pro Quartal im letzten Jahr'],
  ['de', 'question', 'Wie hoch ist der Anteil von Kaffee am Umsatz?'],
  ['de', 'offer', 'Angebot für Lindtal: 1.200 Kisten zu je 18,50 Euro, 2,5 Prozent Rabatt.'],
  ['de', 'report', 'Besuch bei Lindtal. Ich muss Frau Lang am 3. Mai um 14:30 Uhr anrufen.'],
])('filters the echo of the real answer in %s (%s) to %j and then hears the user', async (lang, scenario, text) => {
  const { speechText } = (await runConversation([text], { salesSource }, { lang, scenario, inputMode: 'voice' })).at(
    -1,
  );
  vi.useFakeTimers();
  for (const platform of ON_DEVICE_PLATFORMS) {
    for (const wordStep of [1, 3]) {
      const { microphone, speech, start, say, wait, getSentTexts } = createVoiceHarness({ platform, lang });
      await start({ openingText: speechText });
      while (speech.getCurrentSentence()) {
        const words = speech.getCurrentSentence().split(' ');
        for (const word of words.filter((_word, index) => index % wordStep === 0)) {
          microphone.hear(word.toLowerCase().replace(/[,:“”„]$|^[“„]/g, ''));
          await wait(100);
        }
        speech.finishSentence();
      }
      await wait(750);
      await say('Okay next');
      await wait(800);
      expect([platform, speech.stopCount, getSentTexts()]).toEqual([platform, 0, ['Okay next']]);
    }
  }
});
