import { analyzeBusinessCard } from '@roadlark/assistant';
import { RoadlarkError, parseInput, sharedContactSchema } from '@roadlark/protocol';
import * as repository from '../db/repositories/contactRepository';
import { contactInputSchema, isDuplicateContact, listMergedFields } from '../domain/contactRules';
import { createVCardFile } from '../domain/vCard';

export function createContactService({ database, services, invalidateTags }) {
  let sharedContacts = null;

  async function commitChange(writeContacts) {
    await database.transaction(writeContacts);
    sharedContacts = null;
    invalidateTags(['Contact', 'Vocabulary']);
  }

  /** Returns the same array until a contact changes, so that its name index is reused. */
  async function getSharedContacts() {
    sharedContacts ??= (await repository.listSharedContacts(database)).map((row) => sharedContactSchema.parse(row));
    return sharedContacts;
  }

  /** Returns another contact that `input` duplicates, unless the stored contact `id` already did so. */
  async function findDuplicate(id, input) {
    const rows = await repository.listContacts(database);
    const storedContact = rows.find((row) => row.id === id);
    const isKnownDuplicate = (row) => storedContact && isDuplicateContact(row, storedContact);
    return rows.find((row) => row.id !== id && isDuplicateContact(row, input) && !isKnownDuplicate(row)) ?? null;
  }

  async function saveContact(id, input) {
    const row = { ...parseInput(contactInputSchema, input), id, createdAt: services.clock.now().toISOString() };
    await commitChange((transaction) => repository.upsertContact(transaction, row));
  }

  /** Writes the filled fields of `input` to `target` and deletes the contact `id`, if that was stored. */
  async function mergeContact(id, input, target) {
    const fields = parseInput(contactInputSchema, input);
    await commitChange(async (transaction) => {
      await repository.updateContact(transaction, target.id, {
        ...Object.fromEntries(listMergedFields(target, fields).map((field) => [field, fields[field]])),
        sharedWithAssistant: target.sharedWithAssistant || fields.sharedWithAssistant,
      });
      await repository.deleteContact(transaction, id, target.id);
    });
  }

  /** Returns `{ fields, unusedLines }` of the card in `photoUri` and deletes the photo. */
  async function scanCard(photoUri) {
    const blocks = await services.cardReader.readPhotoText(photoUri);
    const card = analyzeBusinessCard(blocks, { defaultCountry: services.cardReader.getRegion() });
    if (card.unusedLines.length === 0 && !Object.values(card.fields).some(Boolean))
      throw new RoadlarkError('NO_TEXT_FOUND', 'the photo holds no text');
    return card;
  }

  return {
    startModule() {
      services.cardReader.deletePhotos();
    },
    getSharedContacts,
    listContacts: (options) => repository.listContacts(database, options),
    findDuplicate,
    saveContact,
    mergeContact,
    scanCard,
    setShared: (id, sharedWithAssistant) =>
      commitChange((transaction) => repository.updateContact(transaction, id, { sharedWithAssistant })),
    deleteContact: (id) => commitChange((transaction) => repository.deleteContact(transaction, id)),
    exportContacts: (contacts, title) => services.sharing.shareFile(createVCardFile(contacts, title)),
  };
}
