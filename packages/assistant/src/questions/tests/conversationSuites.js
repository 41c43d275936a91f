import { describe, expect, it } from 'vitest';
import { createFixtureSource, getRows, getValue } from './salesFixture.js';

/** Returns the functions that run conversations over the fixture. A conversation's turns are separated by " > ". */
export function createConversationSuites(runConversation) {
  const sources = { salesSource: createFixtureSource() };
  const askConversation = async (conversation, eventFields) =>
    (await runConversation(conversation.split(' > '), sources, eventFields)).at(-1);

  function describeTopics(title, casesByTopic, getActual) {
    describe.each(Object.entries(casesByTopic))(`${title}: %s`, (_topic, expectedByConversation) => {
      it.each(Object.entries(expectedByConversation))('%s', async (conversation, expected) => {
        const reply = await askConversation(conversation);
        expect(getActual(reply), reply.text).toEqual(expected);
      });
    });
  }

  return {
    askConversation,
    describeValues: (valuesByTopic) => describeTopics('single figures', valuesByTopic, getValue),
    // Each expected value lists the label and the first figure of every row.
    describeTables: (rowsByTopic) => describeTopics('tables', rowsByTopic, (reply) => getRows(reply)?.flat()),
  };
}
