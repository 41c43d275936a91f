import { defineWords } from '../cardText.js';

/** Legal forms beyond those that name matching ignores. Matched against folded words that are joined by spaces. */
export const LEGAL_FORM_PATTERN =
  / (e [kuvg]|e kfm|e kfr|og|keg|sagl|gesmbh|m b h|partg|partgmbb|mbb|pllc|p c|pc|l l [cp]|l p|s a|s r l|s p a|b v|n a|egen|genossenschaft)$/;

export const ORGANISATION_WORDS = defineWords(`group holding holdings partners partnership associates sons son brothers
  bros daughters industries industrial marine mechanical precision enterprises international solutions systems services technologies technology tech software
  labs lab laboratories studio studios agency consulting consultants consultancy advisors engineering engineers
  manufacturing logistics freight haulage transport trading supply supplies wholesale distribution distributors products
  foods farm farms dairy bakery brewery brewing winery vineyards distillery roasters coffee cafe restaurant bistro bar
  grill kitchen catering hotel hotels inn resort store shop market motors auto garage construction builders building
  contractors contracting roofing plumbing heating electric electrical joinery carpentry plastering painting decorating
  flooring landscaping landscapes gardens nursery cleaning removals interiors design designs media print printing press
  photography architects architecture surveyors solicitors attorneys law legal accountants insurance realty properties
  estates capital financial bank union clinic dental medical health healthcare hospital pharmacy practice veterinary
  university college school academy institute foundation trust council association society cooperative centre center
  works tools equipment machinery packaging plastics steel metals timber lumber energy fitness salon flowers events
  gruppe partner soehne sohn gebr gebrueder institut universitaet hochschule stiftung verein verband stadt gemeinde
  landkreis sparkasse gasthof gasthaus pension weingut hofladen autohaus atelier elektro sanitaer treuhand immobilien
  reisen blumen moebel optik physiotherapie fotografie spedition transporte logistik getraenke`);

export const ORGANISATION_ENDING_PATTERN =
  /(erei|orei|werke?|technik|bau|handel|handlung|buero|praxis|kanzlei|apotheke|agentur|manufaktur|fabrik|werkstatt|betriebe?|zentrum|klinik|klinikum|spital|krankenhaus|hotel|verlag|bank|versicherung(en)?|genossenschaft|gesellschaft|kammer|schule|systeme|studio|...amt|...service|...dienste?)$/;

/** Words of slogans and service lists, which no personal name contains. */
export const SLOGAN_WORDS = defineWords(`your you our we us my is are it that with from to in on by not no too all every
  since est established years quality best better great free fast trusted reliable local family made built done make
  makes making delivering serving keeping bringing helping driven excellence innovation passion matters first always
  today tomorrow future award winning estimates quotes licensed insured bonded certified approved accredited authorized
  authorised residential domestic appointment only open follow find visit scan thank thanks specialists experts
  ihr ihre ihren ihrem sie wir uns unser unsere dein deine ist sind mit aus seit ueber rund ums vom nach alles mehr
  einfach immer gut gute guter gutes besser beste qualitaet tradition kompetenz leidenschaft vertrauen zukunft erfahrung
  loesungen ideen jahre jahren frisch schnell zuverlaessig persoenlich termine vereinbarung zertifiziert gegruendet
  meisterbetrieb familienbetrieb oeffnungszeiten`);

export const UNIT_PATTERN =
  /(^| )(department|dept|division|faculty|branch|abteilung|fakultaet|fachbereich|lehrstuhl|niederlassung|filiale)( |$)/;

/** Opens a line that names a parent company or a supplier instead of the card's own company. */
export const AFFILIATION_PATTERN =
  /^(an? .*(company|business|brand|partner)$|(an? )?(\w+ ){0,2}(member|part|division|subsidiary|brand|name) of |(ein(e)? )?(unternehmen|mitglied|marke|tochter\w*|teil|partner) (der|des|von|im) |(authori[sz]ed|official|autorisierter|offizieller|powered) )/;
