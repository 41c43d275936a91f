import { formatSentence, groupSentences } from './buildSentences.js';
import { markNextSteps } from './markNextSteps.js';

const HEADINGS = {
  en: { discussed: 'Discussed:', competitors: 'Competitors:', nextSteps: 'Next steps:' },
  de: { discussed: 'Besprochen:', competitors: 'Wettbewerb:', nextSteps: 'Nächste Schritte:' },
};
const SECTION_NAMES = Object.keys(HEADINGS.en);

export function mentionsCompetitor({ tokens }, vocabulary) {
  return vocabulary.competitorCues.occursIn(tokens) && !vocabulary.ownCompanyCues.occursIn(tokens);
}

/** Splits a body, which the user may have edited, at its headings. Text before the first one counts as discussed. */
function parseSections(body) {
  const linesBySection = Object.fromEntries(SECTION_NAMES.map((name) => [name, []]));
  let sectionName = 'discussed';
  for (const line of body.split('\n')) {
    const headingName = SECTION_NAMES.find((name) =>
      Object.values(HEADINGS).some((headings) => headings[name] === line.trim()),
    );
    if (headingName) sectionName = headingName;
    else linesBySection[sectionName].push(line);
  }
  return Object.fromEntries(SECTION_NAMES.map((name) => [name, linesBySection[name].join('\n').trim()]));
}

/** Joins the non-empty `sections`, under headings if there are several. */
export function formatSections(sections, lang) {
  const filledNames = SECTION_NAMES.filter((name) => sections[name]);
  if (filledNames.length <= 1) return sections[filledNames[0]] ?? '';
  return filledNames.map((name) => `${HEADINGS[lang][name]}\n${sections[name]}`).join('\n\n');
}

/** Returns `body` with the sentences of an analysed dictation added to their sections. */
export function extendReportBody(body, dictation) {
  const sections = parseSections(body);
  const { vocabulary } = dictation;
  groupSentences(markNextSteps(dictation), vocabulary).forEach((sentence, index) => {
    const isNextStep = sentence.some((clause) => clause.isNextStep);
    const isOpening = index === 0 && !body;
    const isAboutCompetitor = !isOpening && sentence.some((clause) => mentionsCompetitor(clause, vocabulary));
    const name = isNextStep ? 'nextSteps' : isAboutCompetitor ? 'competitors' : 'discussed';
    const separator = isNextStep || (index > 0 && sentence[0].tokens[0].isLineStart) ? '\n' : ' ';
    sections[name] += (sections[name] && separator) + formatSentence(sentence, vocabulary);
  });
  return formatSections(sections, vocabulary.lang);
}
