import { defineWords } from '../cardText.js';

export const US_STATE_CODES =
  'A[KLRZ]|C[AOT0]|D[CE]|FL|GA|HI|[I1l][ADLN]|K[SY]|LA|M[ADEINOST0l1]|N[CDEHJMVY]|[O0][HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVYl1]';

export const US_STATE_NAMES = `Alabama Alaska Arizona Arkansas California Carolina Colorado Connecticut Dakota Delaware
  Florida Georgia Hampshire Hawaii Idaho Illinois Indiana Iowa Island Jersey Kansas Kentucky Louisiana Maine Maryland
  Massachusetts Mexico Michigan Minnesota Mississippi Missouri Montana Nebraska Nevada Ohio Oklahoma Oregon Pennsylvania
  Tennessee Texas Utah Vermont Virginia Washington Wisconsin Wyoming York`
  .split(/\s+/)
  .flatMap((name) => [name, name.toUpperCase()])
  .join('|');

/** Matched against folded words that are joined by spaces. */
export const COUNTRY_PATTERNS = {
  DE: /(^| )(deutschland|germany)$/,
  AT: /(^| )(oesterreich|osterreich|austria)$/,
  CH: /(^| )(schweiz|switzerland|suisse|svizzera)$/,
  GB: /(^| )(united kingdom|uk|england|scotland|wales|northern ireland|great britain)$/,
  US: /(^| )(usa|u s a|united states( of america)?)$/,
};

export const COUNTRIES_BY_POSTAL_PREFIX = { D: 'DE', A: 'AT', F: 'FR', I: 'IT', B: 'BE', L: 'LU', FL: 'LI' };

export const GERMAN_STREET_PATTERN =
  /(stra(ss|b|s)e|str|weg|platz|allee|gasse|ring|damm|ufer|chaussee|markt|hof|steig|pfad|graben|wall|kai|quai|zeile|park|bogen|guertel|laende|rain|promenade) ?\d|^(am|an|auf|im|in de[rn]|zu[mr]|beim?|hinter|unter|vor|via|viale|piazza|rue|route|chemin|avenue|place|quai) /;

export const ENGLISH_STREET_WORDS = defineWords(`street st road rd lane ln avenue ave way drive dr boulevard blvd court
  ct place pl plaza square sq close crescent terrace row parade parkway pkwy highway hwy circle cir trail pike loop walk
  wharf quay mews gardens grove broadway gate hill green route alley turnpike`);

export const BUILDING_WORDS = defineWords(`suite ste unit units floor fl level building bldg house mill mills park
  estate centre center campus tower cottage farm barn yard works loft hall lodge chambers dock docks room apt block
  gebaeude haus halle etage stock og eg top stiege tor raum zimmer eingang hinterhof hinterhaus aufgang gewerbegebiet
  gewerbepark industriegebiet industriepark industriezone technologiepark ot objekt dorf forge`);
