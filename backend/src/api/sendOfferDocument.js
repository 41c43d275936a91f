import { parseInput, recordDocumentQuerySchema } from '@roadlark/protocol';
import { createOfferDocument } from '../services/records/offerDocument.js';

/** Responds with the PDF of the offer that `filter` identifies, in the language of the `lang` query parameter. */
export async function sendOfferDocument(dependencies, request, response, filter) {
  const { lang } = parseInput(recordDocumentQuerySchema, request.query);
  const { fileName, content } = await createOfferDocument(dependencies, request.auth, { ...filter, lang });
  response.attachment(fileName).send(content);
}
