import { describe, expect, it } from 'vitest';
import { createFixtureSource } from './questionFixture.js';
import { runConversation } from './turns.js';

const findAttachment = (reply, type) => reply.attachments.find((attachment) => attachment.type === type);

export const getValue = (reply) => findAttachment(reply, 'value')?.value;
export const getTable = (reply) => findAttachment(reply, 'table');
export const getChoices = (reply) => findAttachment(reply, 'choices')?.options;

/** Returns the label and the first figure of each row. */
export const getRows = (reply) => getTable(reply)?.rows.map((row) => row.slice(0, 2));

/**
 * Returns the last reply to `conversation`, an array of turns or a string with " > " between them. `source` overrides
 * the options of the fixture's `SalesSource`.
 */
export async function askConversation(conversation, { source, languageModel, ...eventFields } = {}) {
  const turns = Array.isArray(conversation) ? conversation : conversation.split(' > ');
  const sources = { salesSource: createFixtureSource(source), languageModel };
  return (await runConversation(turns, sources, eventFields)).at(-1);
}

function describeTopics(title, casesByTopic, assertReply) {
  describe.each(Object.entries(casesByTopic))(`${title}: %s`, (_topic, expectedByConversation) => {
    it.each(Object.entries(expectedByConversation))('%s', async (conversation, expected) => {
      assertReply(await askConversation(conversation), expected);
    });
  });
}

export function describeValues(valuesByTopic) {
  describeTopics('single figures', valuesByTopic, (reply, expected) => {
    expect(getValue(reply), reply.text).toEqual(expected);
  });
}

/** Each expected value lists the label and the first figure of every row. */
export function describeTables(rowsByTopic) {
  describeTopics('tables', rowsByTopic, (reply, expected) => {
    expect(getRows(reply)?.flat(), reply.text).toEqual(expected);
  });
}

/** Each expected value is a substring of a reply that states no figure. */
export function describeRefusals(textsByTopic) {
  describeTopics('refusals', textsByTopic, ({ outcome, text, attachments }, expectedText) => {
    expect(text).toContain(expectedText);
    expect(outcome).not.toBe('answered');
    expect(attachments).toEqual([]);
  });
}
