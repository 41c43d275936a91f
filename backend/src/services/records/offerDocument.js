import { getOfferFileName } from '@roadlark/assistant/records';
import { getLogo, getWorkspace } from '../../repositories/workspaceRepository.js';
import { requireRecord } from './recordQueries.js';

/** Returns `{ fileName, content }`, the branded PDF of the offer that `filter` identifies. */
export async function createOfferDocument(dependencies, auth, filter, { lang, includesNotes }) {
  const offer = await requireRecord(dependencies, auth, { ...filter, type: 'offer' });
  const letterhead = await dependencies.database.withWorkspace(auth.workspaceId, async (transaction) => {
    const { name, brandPrimary } = await getWorkspace(transaction);
    return { companyName: name, brandPrimary, logo: (await getLogo(transaction))?.content };
  });
  // PDFKit and sharp load on first use, which keeps them out of the start-up time of every process.
  const { renderOfferPdf } = await import('./offerPdf/renderOfferPdf.js');
  const content = await renderOfferPdf({ ...offer, body: includesNotes ? offer.body : '' }, { lang, ...letterhead });
  return { fileName: getOfferFileName(offer, lang), content };
}
