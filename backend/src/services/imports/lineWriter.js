import { insertValues, listValues } from '../../repositories/sales/datasetRepository.js';
import { createLineBatch } from '../../repositories/sales/lineRepository.js';
import { getSpellingKey, memoizeCellParser } from './cells/textCells.js';
import { createImportError } from './importErrors.js';

// Every process holds all names of a workspace in memory.
export const MAX_NAME_COUNT = 500_000;

export const BATCH_LINE_COUNT = 20_000;

/** Returns `{ writeLines, flush }`, which store lines whose `names` follow `nameFields` under integer keys. */
export async function createLineWriter(transaction, { dataVersion, nameFields }) {
  const storedValues = await listValues(transaction);
  const newValues = [];
  let lastKey = storedValues.reduce((maximum, { key }) => Math.max(maximum, key), 0);
  let runningInsert;

  /** Spellings of one name share a key, and the first one is shown. */
  function createKeyResolver(field) {
    const fieldValues = storedValues.filter((value) => value.field === field);
    const keysBySpelling = new Map(fieldValues.map(({ key, name }) => [getSpellingKey(name), key]));
    return memoizeCellParser((name) => {
      const spellingKey = getSpellingKey(name);
      if (!keysBySpelling.has(spellingKey)) {
        if (storedValues.length + newValues.length >= MAX_NAME_COUNT)
          throw createImportError('tooManyNames', { maximum: MAX_NAME_COUNT });
        lastKey += 1;
        keysBySpelling.set(spellingKey, lastKey);
        newValues.push({ key: lastKey, field, name });
      }
      return keysBySpelling.get(spellingKey);
    });
  }
  const keyResolvers = nameFields.map(createKeyResolver);
  const resolveKey = (name, index) => (name === null ? null : keyResolvers[index](name));
  const batch = createLineBatch(transaction, { dataVersion, nameFields, resolveKey });

  /** Starts the insert without awaiting it, so that PostgreSQL works while the next batch is parsed. */
  async function startInsert() {
    const insertLines = batch.prepareInsert();
    await runningInsert;
    runningInsert = insertLines();
    // The next await reports a failure; until then it must not count as unhandled.
    runningInsert.catch(() => {});
  }

  return {
    async writeLines(lines) {
      for (const line of lines) batch.appendLine(line);
      if (batch.getLineCount() >= BATCH_LINE_COUNT) await startInsert();
    },
    async flush() {
      await startInsert();
      await runningInsert;
      await insertValues(transaction, dataVersion, newValues);
    },
  };
}
