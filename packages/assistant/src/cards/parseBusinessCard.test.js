import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { analyzeBusinessCard, parseBusinessCard } from './index.js';

const GERMAN_CARD = [
  'Wir bewegen Lasten.',
  'Ostwind Hebetechnik GmbH & Co. KG',
  'Dipl.-Ing. (FH) Swantje Brodkorb',
  'Bereichsleiterin Vertrieb',
  'Krangasse 12a',
  '22767 Hamburg',
  'Fax 040 66969-309',
  'Tel. +49 (0)40 66969-300',
  'Mobil 0171 3920042',
  's.brodkorb@ostwind.example',
  'USt-IdNr. DE012345678',
];
const GERMAN_FIELDS = {
  name: 'Swantje Brodkorb',
  company: 'Ostwind Hebetechnik GmbH & Co. KG',
  role: 'Bereichsleiterin Vertrieb',
  email: 's.brodkorb@ostwind.example',
  phone: '+491713920042',
  address: 'Krangasse 12a, 22767 Hamburg',
};

const parseText = (text, defaultCountry = 'DE') => parseBusinessCard(text.split('\n'), { defaultCountry });

describe('line order', () => {
  it('gives the same fields for any order of the lines and any grouping into blocks', () => {
    const shuffledLines = fc.shuffledSubarray(GERMAN_CARD, { minLength: GERMAN_CARD.length });
    const property = fc.property(shuffledLines, fc.nat(GERMAN_CARD.length), (lines, blockEnd) => {
      const blocks = [lines.slice(0, blockEnd).join('\n'), lines.slice(blockEnd).join('\n')];
      expect(parseBusinessCard(blocks, { defaultCountry: 'DE' })).toEqual(GERMAN_FIELDS);
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });

  it('lists the text that went into no field, without the fax number', () => {
    expect(analyzeBusinessCard(GERMAN_CARD, { defaultCountry: 'DE' }).unusedLines).toEqual([
      'Wir bewegen Lasten.',
      '+49 40 66969300',
      'USt-IdNr. DE012345678',
    ]);
  });
});

describe('name, company and role', () => {
  it.each([
    [
      'Zahnarztpraxis am Stadtpark\nDr. med. dent. Ragna Thiele\nZahnärztin',
      'Ragna Thiele|Zahnarztpraxis am Stadtpark|Zahnärztin',
    ],
    [
      'Almfeuer Öfen GesmbH\nMag. (FH) Lorenz Pichlmayr, MBA\nProkurist',
      'Lorenz Pichlmayr|Almfeuer Öfen GesmbH|Prokurist',
    ],
    [
      'Mag.a Dr.in Resi Hintermoos\nPersonalentwicklung\nDonautal Energie AG',
      'Resi Hintermoos|Donautal Energie AG|Personalentwicklung',
    ],
    [
      'Seeblick Treuhand AG\nlic. oec. HSG Flurin Derungs\neidg. dipl. Wirtschaftsprüfer\nPartner',
      'Flurin Derungs|Seeblick Treuhand AG|Partner',
    ],
    ['Bäckerei Krustig\nInh. Gesine Krustig\nBrot · Kuchen · Torten', 'Gesine Krustig|Bäckerei Krustig|Inhaber'],
    [
      'Weingut\nSonnenleite\nKarl-Heinz von der Aue\nKellermeister\nwww.weingut-sonnenleite.example',
      'Karl-Heinz von der Aue|Weingut Sonnenleite|Kellermeister',
    ],
    [
      'Anna Meister\nEinkäuferin\nFelsgrund Beton\nGmbH & Co. KG',
      'Anna Meister|Felsgrund Beton GmbH & Co. KG|Einkäuferin',
    ],
    ['Tjark Burmeister\nWerkstattleiter\nOtto Lindwurm GmbH', 'Tjark Burmeister|Otto Lindwurm GmbH|Werkstattleiter'],
    ['Sarah Lane\nHead Chef\nThe Gilded Heron\n4 Weir Road\nBath BA1 9ZZ', 'Sarah Lane|The Gilded Heron|Head Chef'],
    [
      'Morgan Tolliver\nWren Okafor\nAccount Director\nwren@morgantolliver.example',
      'Wren Okafor|Morgan Tolliver|Account Director',
    ],
    ['Morgan Tolliver\nWren Okafor\nhello@morgantolliver.example', 'Wren Okafor|Morgan Tolliver|'],
    [
      'Hale, Birch & Yarrow, LLP\nRobert T. Hale Jr., Esq.\nAttorney at Law',
      'Robert T. Hale Jr.|Hale, Birch & Yarrow, LLP|Attorney at Law',
    ],
    [
      'Dana Whitlock, P.E., LEED AP\nVice President, Business Development\nRedgate, Inc.',
      'Dana Whitlock|Redgate, Inc.|Vice President, Business Development',
    ],
    ['Ifeoma Adeyemi - Co-Founder | CEO\nlumenfold\nifeoma@lumenfold.io', 'Ifeoma Adeyemi|lumenfold|Co-Founder | CEO'],
    ['Kenji Arakawa\nSales Engineer at Voltmere Systems', 'Kenji Arakawa|Voltmere Systems|Sales Engineer'],
    ['Senior Key Account\nManager\nMiro Jankovic\nTalwerk AG', 'Miro Jankovic|Talwerk AG|Senior Key Account Manager'],
    ['Miro Jankovic\nLeiter\nQualitätssicherung\nTalwerk AG', 'Miro Jankovic|Talwerk AG|Leiter Qualitätssicherung'],
    ['Miro Jankovic\nGebietsverkaufs-\nleiter Süd\nTalwerk AG', 'Miro Jankovic|Talwerk AG|Gebietsverkaufsleiter Süd'],
    ['Dr. Friederike\nAhlbeck-\nSonnenschein\nTalwerk AG', 'Friederike Ahlbeck-Sonnenschein|Talwerk AG|'],
    [
      'Talwerk AG\nEin Unternehmen der Bergfirst Holding AG\nJankovic, Peter\nVertrieb',
      'Peter Jankovic|Talwerk AG|Vertrieb',
    ],
    ['IAN MCALLISTER MBA\nIT MANAGER\nKDW TOOLING LTD', 'Ian McAllister|KDW Tooling Ltd|IT Manager'],
    [
      'studio halbmond\nlea winterkorn\ngrafikdesignerin\nlea@halbmond.example',
      'Lea Winterkorn|studio halbmond|grafikdesignerin',
    ],
    [
      'Talwerk GmbH\nIhr Partner für Antriebe\nIhr Ansprechpartner:\ni. A. Miro Jankovic',
      'Miro Jankovic|Talwerk GmbH|',
    ],
    [
      'Talwerk GmbH\nMiro Jankovic\nMonteur\njankovic@talwerk.example\nGeschäftsführer: Peter Talberg',
      'Miro Jankovic|Talwerk GmbH|Monteur',
    ],
    [
      'Odile Marchand\nPhotographer\nWeddings · Portraits · Events\nhello@odilemarchand.example',
      'Odile Marchand||Photographer',
    ],
    [
      'Odile Marchand Photography\nOdile Marchand\nodile@odilemarchand.example',
      'Odile Marchand|Odile Marchand Photography|',
    ],
    ['Blue Kestrel Cabs\nAirport Transfers\nFriendly Drivers\nbookings@bluekestrel.example', '|Blue Kestrel Cabs|'],
    ['Pennant Gaskets Ltd\nPrecision Sealing Worldwide\nsales@pennant.example', '|Pennant Gaskets Ltd|'],
    [
      'Technische Hochschule Ostmark\nFakultät für Maschinenbau\nProf. Dr. rer. nat. Ilka Roos\nDekanin\nroos@th-ostmark.example',
      'Ilka Roos|Technische Hochschule Ostmark|Dekanin',
    ],
    ['Nguyen Thi Lan Anh\nBuyer\nPennant Gaskets Ltd', 'Nguyen Thi Lan Anh|Pennant Gaskets Ltd|Buyer'],
    ['Atelier Mécanique\ndu Lac SA\nOdile Marchand (Gérante)', 'Odile Marchand|Atelier Mécanique du Lac SA|Gérante'],
    ['Ilka Roos\nOutreach and\nEvents Officer\nTalwerk AG', 'Ilka Roos|Talwerk AG|Outreach and Events Officer'],
    ['Tischlerei Brodkorb\nTischlermeister Tjark Brodkorb', 'Tjark Brodkorb|Tischlerei Brodkorb|Tischlermeister'],
    [
      'Ilka Roos\nBuyer\nREDGATE\nINDUSTRIAL SUPPLY\nA Division of Yarrow, Inc.\nir@redgatesupply.example',
      'Ilka Roos|Redgate Industrial Supply|Buyer',
    ],
    ['ODILE MARCHAND CENG MIMECHE\nENGINEER', 'Odile Marchand||Engineer'],
    ['Jun Wei Ma\nBuyer\nPennant Gaskets Ltd', 'Jun Wei Ma|Pennant Gaskets Ltd|Buyer'],
    ['Talwerk GrnbH\nPeter Mü11er Geschäftsführer', 'Peter Müller|Talwerk GmbH|Geschäftsführer'],
    [
      'Dr. Roos & Kollegen\nRechtsanwälte\nDr. Ilka Roos\nRechtsanwältin\nFachanwältin für Arbeitsrecht',
      'Ilka Roos|Dr. Roos & Kollegen|Rechtsanwältin',
    ],
    [
      'Studio 21\nMiro Jankovic\nArt Director\nKrangasse 12\n22767 Hamburg\nmj@studio21.example',
      'Miro Jankovic|Studio 21|Art Director',
    ],
  ])('reads %j', (text, expected) => {
    const { name, company, role } = parseText(text);
    expect([name, company, role].join('|')).toBe(expected);
  });
});

describe('phone', () => {
  it.each([
    ['DE', 'Telefax: 030 23125-999', null],
    ['DE', 'Fox 030 23125-999\nTe1. O3O 23125-1OO', '+493023125100'],
    ['DE', 'Tel./Fax 030 23125100', '+493023125100'],
    ['DE', 'Tel. 030 23125-100 / -101 Fax -999', '+493023125100'],
    ['DE', 'Zentrale 030 23125-0\nDurchwahl 030 23125-142', '+493023125142'],
    ['DE', '030 23125100 / 0171 3920042', '+491713920042'],
    ['DE', '0 30 / 2 31 25 - 1 00', '+493023125100'],
    ['DE', 'fon 030 · 23125 · 100', '+493023125100'],
    ['DE', '(+49) 0171 39 200 42', '+491713920042'],
    ['DE', 'Mobil t49 171 3920042', '+491713920042'],
    ['DE', 'Mo-Fr 08.00-18.00\nPostfach 01 02 03 04\nIBAN DE00 0123 4567 0012 3456 00', null],
    ['DE', 'Fax\n030 23125999\nTelefon\n030 23125100', '+493023125100'],
    ['DE', '4 Weir Road, Bath BA1 9ZZ\n01632 960123', '+441632960123'],
    ['DE', 'A-4020 Linz\n0732 555012', '+43732555012'],
    ['AT', 'Tel. +43 732 5550 DW 12\nFax DW 99', '+43732555012'],
    ['GB', 'T: 01632 960123 07700 900123', '+447700900123'],
    ['GB', 'Company No. 01234567\nVAT Reg 012 3456 78\nFreephone 0808 157 0123\nOffice 01632 960123', '+441632960123'],
    ['US', '312.555.0199 fax | 312.555.0100 office | 312.555.0142 cell', '+13125550142'],
    ['US', '(312) 555-0199 (F)\n(312) 555-0100 x204 (O)', '+13125550100'],
    ['US', 'Office Fax: 312-555-0199\nChicago, IL 60601 312-555-0100', '+13125550100'],
    [undefined, '030 23125100', null],
  ])('reads a card in %s with %j', (defaultCountry, text, expected) => {
    expect(parseBusinessCard([text], { defaultCountry }).phone).toBe(expected);
  });
});

describe('email', () => {
  it.each([
    'E-Mail: m.kolb@talwerk.de',
    'E:M.KOLB@TALWERK.DE',
    'm,kolb@talwerk,de',
    'm. kolb @ talwerk . de',
    'm.kolb©talwerk.de',
    'm.kolb [at] talwerk [dot] de',
    'm.kolb@talwerk de',
    'm.kolb\n@talwerk.de',
    'm.k0lb@ta1werk.de',
    'info@talwerk.de\nm.kolb@talwerk.de',
    'm.kolb@talwerk.de www.talwerk.de',
  ])('reads %j', (text) => {
    expect(parseText(`Talwerk AG\nMiro Kolb\n${text}`).email).toBe('m.kolb@talwerk.de');
  });
});

describe('address', () => {
  it.each([
    ['Seit 1956 Qualität\nAM KRAN 3 · D-22767 HAMBURG', 'Am Kran 3, D-22767 Hamburg'],
    ['Postfach 11 20\n22701 Hamburg\nKrangasse 12\n22767 Hamburg', 'Krangasse 12, 22767 Hamburg'],
    ['Talwerk AG Elbstr.7 O1O67 Dresden', 'Elbstr.7 01067 Dresden'],
    ['Ankerweg 4/2/17\nA 1030 Wien\nÖsterreich', 'Ankerweg 4/2/17, A-1030 Wien, Österreich'],
    ['Rue du Quai 8\nPostfach\nCH - 2502 Biel', 'Rue du Quai 8, Postfach, CH-2502 Biel'],
    [
      'Unit 4, Weir Business Park\nWeir Road\nBath\nSomerset\nBAl 9ZZ',
      'Unit 4, Weir Business Park, Weir Road, Bath, Somerset, BA1 9ZZ',
    ],
    [
      '12500 W. Prairie Blvd., Suite 210\nAustin, TX 787O1-1234',
      '12500 W. Prairie Blvd., Suite 210, Austin, TX 78701-1234',
    ],
    ['2200 El Camino Real\nPalo Alto CA 94306', '2200 El Camino Real, Palo Alto CA 94306'],
    ['DIN EN ISO 9001 zertifiziert\nEst. 1924', null],
  ])('reads %j', (text, expected) => {
    expect(parseText(`Peter Kolb\nOwner\n${text}`).address).toBe(expected);
  });
});

describe('bad input', () => {
  it('rejects lines that are not strings', () => {
    expect(() => parseBusinessCard('Talwerk AG')).toThrow('lines must be an array of strings');
    expect(() => parseBusinessCard([null])).toThrow('lines must be an array of strings');
  });

  it('returns well-formed fields for any text', () => {
    const pieces = [...GERMAN_CARD.join(' ').split(' '), ...'@|,-&(/·.\n', 'Dr.', 'Fax', 'constructor', 'BA1', '9ZZ'];
    const word = fc.oneof({ arbitrary: fc.constantFrom(...pieces), weight: 5 }, fc.string({ unit: 'binary' }));
    const line = fc.array(word, { maxLength: 6 }).map((words) => words.join(' '));
    const property = fc.property(
      fc.array(line),
      fc.constantFrom('DE', 'US', 'XX', undefined),
      (lines, defaultCountry) => {
        const fields = parseBusinessCard(lines, { defaultCountry });
        expect(Object.keys(fields)).toEqual(Object.keys(GERMAN_FIELDS));
        for (const value of Object.values(fields)) expect(value ?? 'missing').toMatch(/\S/);
        expect(fields.phone ?? '+0').toMatch(/^\+\d+$/);
        expect(fields.email ?? 'a@b.c').toMatch(/^[^\s@]+@[^\s@]+\.[^\s@]+$/);
      },
    );
    fc.assert(property, { seed: 7, numRuns: 1500 });
  });
});
