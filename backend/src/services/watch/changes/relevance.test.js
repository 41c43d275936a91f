import { describe, expect, it } from 'vitest';
import { assessStory } from './relevance.js';

const classifyNews = (title, text = '') => assessStory({ title, text }, [], { isNews: true })?.category ?? 'irrelevant';

// Model-written and model-labelled headlines.
const HEADLINES_BY_CATEGORY = {
  price: `Halcott announces 6% price increase for corrugated board
    Important update to our pricing from 1 April
    Energy surcharge to be introduced on all deliveries
    We've lowered prices on 200 everyday items
    Containerboard up by €60 per tonne from March
    Preiserhöhung zum 1. April
    Wir passen unsere Preise an
    Neue Preisliste 2027 gültig ab Februar
    Stretchfolie wird teurer
    Mautzuschlag steigt auf 2,4 Prozent`,
  launch: `Halcott unveils fully recyclable mailer
    Introducing LoopWrap: film with 60% recycled content
    Say hello to the Wrapmaster 3000
    New paper tape range for automatic sealers
    Halcott adds insulated boxes to its portfolio
    Neu im Sortiment: Graskarton
    Halcott bringt Umreifungsgerät mit Akku auf den Markt
    Halcott stellt neue Wickelmaschine vor
    Jetzt neu: Versandtaschen aus Papier
    Halcott startet Mietservice für Mehrwegboxen`,
  discontinuation: `PVC tape to be phased out by June
    End-of-life notice for the S200 sealer
    Last chance to order: the Classic range is being withdrawn
    Abkündigung der Baureihe S200
    Halcott stellt Produktion von Styroporchips ein
    Wir nehmen PVC-Band aus dem Sortiment`,
  promotion: `Save 15% on all cartons this week
    Buy 10 rolls, get 2 free
    Winter clearance starts today
    Half price on bubble wrap until Friday
    20 % Rabatt auf alle Klebebänder
    Frühjahrsaktion: Paletten zum Sonderpreis
    Nur bis Freitag: versandkostenfrei bestellen`,
  acquisition: `Halcott completes acquisition of Brennfeld
    Halcott to buy Roth Packaging for €40 million
    Halcott and Roth agree to merge
    Nordkap Capital takes majority stake in Halcott
    Halcott übernimmt Wellpappenwerk in Polen
    Brennfeld wird Teil der Halcott-Gruppe
    Halcott beteiligt sich an Start-up Packly`,
  location: `Halcott opens distribution centre near Lyon
    Halcott expands into Scandinavia
    Groundbreaking for new plant in Ohio
    Halcott to close its Leeds factory
    Neuer Standort in Leipzig
    Spatenstich für Logistikzentrum in Kassel
    Halcott eröffnet Vertriebsbüro in Wien`,
  management: `Maria Lenz appointed Chief Financial Officer
    CEO Tom Reed steps down after 12 years
    Halcott welcomes Ian Cole as Head of Sales
    Dr. Anke Roth übernimmt die Geschäftsführung
    Wechsel im Vorstand
    Jens Maurer ist neuer Vertriebsleiter
    Halcott holt Eva Brand in die Geschäftsleitung`,
  irrelevant: `Visit us at the packaging fair in Hall 4
    Halcott wins sustainability award
    Our CEO talks about the circular economy
    Halcott launches new website
    We're hiring: Head of Talent Acquisition
    5 ways to reduce your shipping prices
    Office opening hours over Christmas
    Halcott publishes its annual report
    Happy New Year from all of us
    Customer story: how a bakery cut waste
    Halcott übernimmt Verantwortung für den Wald
    Halcott gewinnt den Deutschen Verpackungspreis
    Zwölf neue Auszubildende starten ins Berufsleben
    Tag der offenen Tür im Werk Kassel
    Vertriebsleiter (m/w/d) für neuen Standort gesucht
    Geschäftsführer im Interview zur Kreislaufwirtschaft
    Halcott spendet 5.000 € an die Tafel
    Erfolgreich nach ISO 14001 rezertifiziert
    Preisänderungen und Irrtümer vorbehalten
    Betriebsferien vom 24. Dezember bis 2. Januar`,
};

describe.each(Object.entries(HEADLINES_BY_CATEGORY))('%s', (expectedCategory, headlines) => {
  it.each(headlines.split(/\n\s*/))('%s', (title) => {
    expect(classifyNews(title)).toBe(expectedCategory);
  });
});

it('reads the lead of a story whose title says nothing, but not its history', () => {
  const text = 'Dear customers. Our prices will rise by 4% on 1 May. Thank you.';
  expect(assessStory({ title: 'A word from us', text }, [])).toMatchObject({
    category: 'price',
    summary: 'Our prices will rise by 4% on 1 May. Thank you.',
  });
  expect(
    assessStory({ title: 'Summer party', text: 'It was warm. All came. In 1998 Halcott acquired Roth.' }, []),
  ).toBeNull();
});

it('matches a long keyword inside a compound and a short one only as a word', () => {
  const story = { title: 'Stretchfolien im Wettbewerb', text: 'A competent test.' };
  expect(assessStory(story, ['FOLIE'])).toMatchObject({ category: 'keyword' });
  expect(assessStory(story, ['PET', '++'])).toBeNull();
});

const STORIES = `price | Velmor to increase prices for epoxy resins in Europe | The increase of up to 8% applies as contracts allow.
  price | Kundeninformation zur Kostenentwicklung | Aufgrund gestiegener Rohstoffkosten müssen wir die Preise zum 1. März um 5 Prozent anheben.
  price | Changes to our plans | The Team plan will cost $12 per user from May.
  launch | Lighter, faster, quieter: the VX 40 | With the VX 40, Velmor brings a new compact sweeper to market.
  launch | Mehr Leistung auf kleinem Raum | Mit dem neuen Frequenzumrichter FU 9 erweitert Velmor sein Portfolio.
  launch | Premiere für die Kompaktpresse KP 2 | Velmor zeigt die Maschine erstmals in Hannover.
  discontinuation | Velmor exits the decorative paints business | Customers will be supplied until June.
  discontinuation | Velmor beendet Vertrieb von Gasthermen | Ersatzteile bleiben zehn Jahre verfügbar.
  promotion | Spring deals are here | Get up to 30% off selected tools.
  promotion | Unsere Messeangebote | Sichern Sie sich 15 % Messerabatt.
  acquisition | Tessaro joins the Velmor family | We are pleased to announce the acquisition.
  acquisition | Velmor veräußert Geschäftsbereich Dichtungen an Nordkap | Der Kaufpreis bleibt vertraulich.
  location | Closer to our customers in Asia | Velmor has opened a technical centre in Singapore.
  location | Velmor gründet Tochtergesellschaft in Mexiko | Sie betreut Kunden in Mittelamerika.
  management | Velmor strengthens executive board | Li Wen joins on 1 April.
  management | Personalie: Uwe Kranz leitet den Vertrieb | Er kommt von Tessaro.
  location | Grundstein in Erfurt gelegt | Das Ersatzteillager soll ab 2028 ganz Thüringen versorgen.
  price | Unsere Versandkosten | Sie steigen ab Mai auf 6,90 Euro.
  promotion | Two for one on sanding discs | The offer applies to every grit.
  other | A lighter way to lift | From September the HL 8 hoist takes the place of the HL 6.
  other | Ein Kapitel geht zu Ende | Den Kompressor K 12 gibt es nur noch bis Dezember.
  irrelevant | Velmor at Hannover Messe | We will be in Hall 9 from 20 April.
  irrelevant | What will the next decade bring? | Robots are now 30% of our customers' machines.
  irrelevant | Our paint shop | It coats each housing twice.
  irrelevant | Eingeschränkte Erreichbarkeit | Wegen der Inventur ruht der Versand bis Dienstag.
  irrelevant | Ein starkes Jahr | Der Umsatz wuchs um 7 Prozent.
  irrelevant | Velmor named a top employer | The award recognises our training.
  irrelevant | Why torque matters | A guide for installers.
  irrelevant | Velmor earns gold sustainability rating | We rank in the top 5%.
  irrelevant | Minister visits Velmor plant | She toured the production halls.
  irrelevant | Photovoltaik auf dem Hallendach | Die Anlage deckt ein Drittel des Strombedarfs.
  irrelevant | Girls' Day bei Velmor | Zwanzig Schülerinnen besuchten das Werk.
  irrelevant | Alle Absolventen übernommen | Acht junge Leute haben ihre Prüfung bestanden.`;

it.each(STORIES.split(/\n\s*/).map((line) => line.split(' | ')))('%s: %s', (expectedCategory, title, text) => {
  expect(classifyNews(title, text)).toBe(expectedCategory);
});
