import { insertValues, listValues } from '../../repositories/sales/datasetRepository.js';
import { prepareLineInsert } from '../../repositories/sales/lineRepository.js';
import { getSpellingKey, memoizeCellParser } from './cells/textCells.js';

const BATCH_LINE_COUNT = 5000;

/** Returns `{ writeLines, flush }`, which store lines whose `names` follow `nameFields` under integer keys. */
export async function createLineWriter(transaction, { dataVersion, nameFields }) {
  const storedValues = await listValues(transaction);
  const newValues = [];
  let lastKey = storedValues.reduce((maximum, { key }) => Math.max(maximum, key), 0);
  let pendingLines = [];
  let runningInsert;

  /** Spellings of one name share a key, and the first one is shown. */
  function createKeyResolver(field) {
    const fieldValues = storedValues.filter((value) => value.field === field);
    const keysBySpelling = new Map(fieldValues.map(({ key, name }) => [getSpellingKey(name), key]));
    return memoizeCellParser((name) => {
      if (name === null) return null;
      const spellingKey = getSpellingKey(name);
      if (!keysBySpelling.has(spellingKey)) {
        lastKey += 1;
        keysBySpelling.set(spellingKey, lastKey);
        newValues.push({ key: lastKey, field, name });
      }
      return keysBySpelling.get(spellingKey);
    });
  }
  const keyResolvers = nameFields.map(createKeyResolver);

  /** Starts the insert without awaiting it, so that PostgreSQL works while the next batch is parsed. */
  async function startInsert() {
    const lines = pendingLines;
    pendingLines = [];
    const keysByField = Object.fromEntries(
      nameFields.map((field, index) => [field, lines.map(({ names }) => keyResolvers[index](names[index]))]),
    );
    const insertLines = prepareLineInsert(transaction, dataVersion, { lines, keysByField });
    await runningInsert;
    runningInsert = insertLines();
    // The next await reports a failure; until then it must not count as unhandled.
    runningInsert.catch(() => {});
  }

  return {
    async writeLines(lines) {
      for (const line of lines) pendingLines.push(line);
      if (pendingLines.length >= BATCH_LINE_COUNT) await startInsert();
    },
    async flush() {
      await startInsert();
      await runningInsert;
      await insertValues(transaction, dataVersion, newValues);
    },
  };
}
