import { offerDocumentQuerySchema, parseInput } from '@roadlark/protocol';
import { createOfferDocument } from '../services/records/offerDocument.js';

/** Responds with the PDF of the offer that `filter` identifies, with the options of the query string. */
export async function sendOfferDocument(dependencies, request, response, filter) {
  const options = parseInput(offerDocumentQuerySchema, request.query);
  const { fileName, content } = await createOfferDocument(dependencies, request.auth, filter, options);
  response.attachment(fileName).send(content);
}
