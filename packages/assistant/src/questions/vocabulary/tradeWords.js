import { listTranslations } from '../../language/names/translations.js';
import { createPhraseReader } from '../../language/phrasePatterns.js';

const readTradeWord = createPhraseReader({
  en: `restaurant(|s), hotel(|s), cafe(|s), bistro(|s), bar(|s), baker(y|ies), grocer(|s|y|ies), (|super)market(|s), store(|s)
    shop(|s), deli(|s|catessen), import(|s|ers), trading, holding(|s), distributor(|s), supplies, network, brewer(y|ies)
    pharmac(y|ies), hospital(|s), school(|s), garage(|s), farm(|s), engineering, logistics, systems, solutions, mail`,
  de: `Bäckerei(|en), Metzgerei(|en), Brauerei(|en), Apotheke(|n), Supermarkt, Supermärkte(|n), Feinkost, Delikatessen, Handel
    Gasthof, Gasthaus, Autohaus, Klinik(|en|um), Stadtwerke, Logistik, Bau, Werk(|e), Maschinenbau, Konditorei(|en)`,
});

/** True for a folded word that names a line of business or a class of goods, and so identifies no company. */
export function isTradeWord(word) {
  return (
    Boolean(readTradeWord([{ value: word }], 0)) ||
    ['category', 'segment'].some((field) => listTranslations(field, word).length > 0)
  );
}
