const TITLES = { en: { report: 'Visit report', offer: 'Offer' }, de: { report: 'Besuchsbericht', offer: 'Angebot' } };

/** Drafts a record of the turn's scenario from its text. */
export function handleDraftTurn({ event, today, emitEvent }) {
  const { id, scenario: type, lang, text } = event;
  const unknownFields = { customer: null, amount: null, currency: null, lineItems: null };
  const record = { id, type, date: today, title: TITLES[lang][type], body: text, ...unknownFields };
  emitEvent({ type: 'draft_record', record });
  return { text: record.title, context: { draft: { record, tasks: [] } } };
}
