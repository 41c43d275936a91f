import { getOfferFileName } from '@roadlark/assistant/records';
import { RoadlarkError } from '@roadlark/protocol';
import { requireRecord } from '../db/repositories/recordQueryRepository';
import * as repository from '../db/repositories/recordRepository';
import { selectOwnerKey } from '../redux/slices/workspaceSlice';

export function createRecord({ recordSync, select }, input) {
  const record = { ...input, ownerKey: select(selectOwnerKey) };
  return recordSync.commitChange((transaction, change) => repository.insertRecord(transaction, record, change));
}

/** Restores `record` if another phone deleted it during the edit. Its upload then gets a 410, which asks the user. */
export function updateRecord({ recordSync }, record, fields) {
  return recordSync.commitChange((transaction, change) => repository.upsertRecord(transaction, record, fields, change));
}

export function deleteRecord({ recordSync }, id) {
  return recordSync.commitChange((transaction, change) => repository.deleteRecord(transaction, id, change));
}

/** Uploads `recordId`, or without it every record that has no owner, to the connected workspace. */
export async function uploadLocalRecords({ recordSync, select }, recordId) {
  const ownerKey = select(selectOwnerKey);
  if (!ownerKey) throw new RoadlarkError('NOT_CONNECTED', 'an upload needs a connected workspace');
  await recordSync.commitChange((transaction, change) =>
    repository.assignLocalRecords(transaction, { ownerKey, recordId }, change),
  );
}

export function acceptWorkspaceVersion({ recordSync }, id) {
  return recordSync.commitChange((transaction) => repository.acceptWorkspaceVersion(transaction, id));
}

export function keepPhoneVersion({ recordSync, services }, id) {
  return recordSync.commitChange((transaction, change) =>
    repository.keepPhoneVersion(transaction, id, services.createId(), change),
  );
}

/** The workspace renders the PDF from its own copy, so an offer with an unsent change is refused, not shared outdated. */
export async function shareOfferPdf({ database, recordSync, session, services }, id, { lang, includesNotes = false }) {
  if ((await requireRecord(database, id)).status !== 'filed') await recordSync.retryNow();
  const offer = await requireRecord(database, id);
  if (offer.status !== 'filed') throw new RoadlarkError('RECORD_NOT_FILED', `record ${id} has an unsent change`);
  const options = { ownerKey: offer.ownerKey, responseType: 'bytes' };
  const bytes = await session.request('GET', `/records/${id}/pdf?lang=${lang}&includesNotes=${includesNotes}`, options);
  if (String.fromCharCode(...bytes.subarray(0, 4)) !== '%PDF')
    throw new RoadlarkError('OFFLINE', 'response is not a PDF');
  await services.sharing.shareFile({
    fileName: getOfferFileName(offer, lang),
    bytes,
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
}
