// Patterns match whole header keys (see headerKeys.js). Within a field, an earlier pattern is the better column.
const compilePatterns = (...sources) => sources.map((source) => new RegExp(`^(?:${source})$`));

const ID = '(?:id|nr|no|num|number|nummer|code|key|ref|reference|kurzel)';
const NAME = '(?:name|name1|fullname|bezeichnung|bez|title|titel)';
const DESCRIPTION = '(?:description|desc|beschreibung|text|kurztext)';

const ORDER = '(?:(?:sales)?order|so|(?:kunden|verkaufs)?auftrags?|auftr|ord|bestell(?:ung)?|best)';
const INVOICE = '(?:(?:sales)?invoice|inv|billing|bill|rechnungs?|rechn?|re|rg|faktura|fakt)';
const DOCUMENT =
  '(?:(?:sales|billing)?doc(?:ument)?|transaction|trans|txn|sales?|purchase|receipt|(?:verkaufs)?beleg|vorgangs?|transaktions?|verkaufs?|kauf|bon)';
const CUSTOMER = '(?:(?:sellto|soldto)?customer|cust|client|soldto(?:party)?|kunden?|kd|auftraggeber|auftrgeb)';
const ACCOUNT =
  '(?:account|company|buyer|debtor|party|billto(?:customer)?|(?:business)?partner|organi[sz]ation|reseller|retailer|firma|firmen|debitor(?:en)?|kaufer|rechnungsempfanger|geschaftspartner|unternehmen|handler|abnehmer)';
const PRODUCT = '(?:product(?:service)?|prod|item|lineitem|article|material|produkt|artikel|art(?=.))';
const REP =
  '(?:sales(?:rep|representative|person|man|agent|employee|executive)|rep|representative|(?:handels)?vertreter(?:in)?|verkaufer(?:in)?|(?:vertriebs|aussendienst|ad)mitarbeiter(?:in)?|aussendienst(?:ler)?|vertriebler|adm)';
const OWNER =
  '(?:(?:key)?account(?:manager|owner|executive)|salesmanager|seller|agent|owner|employee|soldby|(?:kunden)?be(?:treur|treuer|rater)(?:in)?|gebietsleiter|mitarbeiter(?:in)?|vertrieb|ad)';
const CATEGORY = `(?:${PRODUCT}?(?:category|kategorie)|${PRODUCT}(?:group|gruppe|line|linie|family|familie)|warengruppen?)`;
const ADDRESS = `(?:${CUSTOMER}|billing|billto|rechnungs?)?`;
const SHIPPING = '(?:ship|shipto|shipping|delivery|liefer)';

const REVENUE = '(?:revenues?|sales|turnover|umsatze?|erlose?)';
const AMOUNT = '(?:amount|amt|betrag|value|wert|summe|sum)';
const TOTAL = '(?:total|gesamt|ges)';
const LINE = '(?:line|item|row|extended|ext|positions?|pos|zeilen)';
const PRICE = '(?:price|preis)';
const LOCAL_CURRENCY = '(?:lcy|mw|hw|(?:local|home|base|company)currency|hauswahrung)';
const AMOUNT_WORD = `(?:${REVENUE}|${AMOUNT}|${TOTAL}|${LINE}|${LOCAL_CURRENCY}|net|sub|sale|verkaufs|vk|waren|goods|artikel|actual|ist|invoiced|billed|fakturierter)`;
const DOCUMENT_WORD = `(?:${ORDER}|${INVOICE}|document|transaction|purchase|deal|beleg|grand|end)`;
const ENDS_AS_AMOUNT = `(?=.*(?:${REVENUE}|${AMOUNT}|${TOTAL}|net|gross)(?:${LOCAL_CURRENCY})?$)`;
const TOTAL_PRICE = `(?:net|gross)?(?:(?:${TOTAL}|extended|ext|line|positions)(?:net|gross|sales?|vk)?${PRICE}|${PRICE}${TOTAL})(?:net|gross)?`;
const LINE_AMOUNT = `(?:${ENDS_AS_AMOUNT}(?:${AMOUNT_WORD}|gross|${DOCUMENT_WORD}(?=${LINE})){1,6}|${TOTAL_PRICE})`;
const DOCUMENT_AMOUNT = `${ENDS_AS_AMOUNT}(?:${AMOUNT_WORD}|gross|${DOCUMENT_WORD}){1,6}`;
const QUANTITY = '(?:quantity|qty|units|menge|anzahl|stuckzahl|stuck|stk|absatz|pieces|pcs)';
const DATE = '(?:date|datum|dat|dt|datetime|timestamp)';
const withDate = (subject) => `${subject}${DATE}|${DATE}(?:of|der|des)?${subject}`;

export const PATTERNS_BY_FIELD = {
  date: compilePatterns(
    `${withDate(ORDER)}|ordered(?:on|at)|dateordered|bestelltam`,
    `${withDate(INVOICE)}|invoiced(?:on|at)|dateinvoiced|fkdat`,
    `${withDate(DOCUMENT)}|${DATE}|datesold|sold(?:on|at)|verkauftam|umsatzdatum|datum(?:und)?(?:uhr)?zeit`,
    withDate('(?:posting|booking|issue|close|buchungs?|leistungs?)'),
    `(?:verkaufs|buchungs)?tag|day|timestamp|zeitstempel|created(?:at|on|${DATE})?|(?:erstellt|angelegt|gebucht)am`,
    withDate(`(?:${SHIPPING}|shipped|versand)`),
    '(?:year)?month|(?:jahr)?monat|periode?|monthyear|monatjahr',
  ),
  revenue: compilePatterns(
    `(?!.*gross)(?=.*net)${LINE_AMOUNT}|netwr`,
    `(?!.*gross)(?=.*(?:${REVENUE}|${LINE}))${LINE_AMOUNT}`,
    `(?!.*gross)(?=.*net)${DOCUMENT_AMOUNT}`,
    `subtotal|zwischensumme|(?:sale|verkaufs|waren)?${AMOUNT}(?:${LOCAL_CURRENCY})?`,
    `(?!.*gross)${LINE_AMOUNT}`,
    `(?!.*gross)${DOCUMENT_AMOUNT}`,
    LINE_AMOUNT,
    DOCUMENT_AMOUNT,
  ),
  quantity: compilePatterns(
    `${QUANTITY}(?:sold|invoiced|billed|verkauft)|(?:sold|invoiced?|billed|sales|verkaufte|verkaufs|absatz|fakturierte|faktura|fakt|rechnungs)${QUANTITY}`,
    `(?:${TOTAL}|line|item|lineitem|net)?${QUANTITY}|(?:unit|items)sold`,
    `${QUANTITY}(?:ordered|shipped|stk|stuck)|(?:${ORDER}|ordered|bestellte|shipped|liefer|gelieferte|numberof|noof)${QUANTITY}`,
  ),
  unitPrice: compilePatterns(
    ...['(?=.*net)', '(?!.*gross)', ''].map(
      (condition) =>
        `${condition}(?:(?:net|gross|unit|item|lineitem|sales?|selling|einzel|stuck|verkaufs|vk|e){0,3}${PRICE}(?:each|(?:per|pro|je)?(?:unit|item|stuck|stk|einheit))?|(?:net|gross)?(?:vk|ep)|rate)(?:net|gross)?`,
    ),
  ),
  profit: compilePatterns(
    `(?:${TOTAL}|line)?(?:(?:gross)?profit|(?:roh|gross)?gewinn|rohertrag|(?:deckungsbeitrag|db)[1i]?)(?:${AMOUNT}|${TOTAL}|${LOCAL_CURRENCY})?`,
    `net(?:profit|gewinn)|ertrag|contribution(?:margin)?|(?:gross)?(?:margin|marge)${AMOUNT}`,
  ),
  orderId: compilePatterns(
    `${ORDER}${ID}`,
    `${INVOICE}${ID}`,
    `${DOCUMENT}${ID}|vbeln`,
    '(?:sales)?order|auftrag|bestellung|invoice|rechnung|faktura|(?:verkaufs)?beleg|(?:sales|billing)?document|vorgang',
  ),
  customerNumber: compilePatterns(`${CUSTOMER}(?:${ID}|account|konto)|kunnr`, `${ACCOUNT}${ID}`),
  customer: compilePatterns(
    `${CUSTOMER}${NAME}|name(?:des|of)?${CUSTOMER}`,
    CUSTOMER,
    `${ACCOUNT}${NAME}|name${ACCOUNT}`,
    ACCOUNT,
    'name1',
    `${CUSTOMER}${ID}|kunnr`,
    `${ACCOUNT}${ID}`,
  ),
  product: compilePatterns(
    `${PRODUCT}${NAME}1?`,
    PRODUCT,
    `${PRODUCT}${DESCRIPTION}|maktx|arktx`,
    'description|bezeichnung1?|beschreibung|kurztext|ware|leistung|modell?',
    `(?:${PRODUCT}|stock|part)${ID}|sku|matnr`,
  ),
  category: compilePatterns(
    `${CATEGORY}${NAME}`,
    CATEGORY,
    `${PRODUCT}(?:type|typ|class|klasse|art)|(?:main|haupt)(?:category|kategorie|warengruppe|gruppe)|sortiment|sparte|wgr?`,
    `sub(?:category|kategorie)|unterkategorie|${CATEGORY}${ID}`,
  ),
  region: compilePatterns(
    `(?:sales|vertriebs|verkaufs|${CUSTOMER})?region${NAME}?`,
    `(?:sales|vertriebs|verkaufs|vk)?(?:territory|area|district|zone|gebiet|bezirk)${NAME}?`,
    'bundesland|kanton|province|stateprovince',
  ),
  country: compilePatterns(
    `${ADDRESS}(?:country(?:region)?|land)${NAME}?|staat`,
    `${SHIPPING}(?:country|land)`,
    `(?:country(?:region)?|land|lander)(?:${ID}|kennzeichen|iso)|lkz|land1`,
  ),
  city: compilePatterns(`${ADDRESS}(?:city|town|ort|stadt)${NAME}?|ort01`, `${SHIPPING}(?:city|ort|stadt)`),
  segment: compilePatterns(
    `(?:${CUSTOMER}|market|markt)?segment${NAME}?`,
    `${CUSTOMER}(?:group|gruppe|type|typ|art|class|klasse|category|kategorie)`,
    'industry|branche|sector',
  ),
  salesRep: compilePatterns(`${REP}${NAME}|name${REP}`, REP, `${OWNER}${NAME}?`, `(?:${REP}|${OWNER})${ID}`),
};

/** Any other date column that does not describe a payment, a deadline or the export itself. */
export const [OTHER_DATE_PATTERN] = compilePatterns(
  '(?!.*(?:due|fallig|pay|paid|zahl|birth|geburt|valid|gultig|expir|requ|wunsch|print|druck|export|report|update|modif|chang|ander|start|end|first|last)).*(?:date|datum).*',
);

/** Columns that are never imported but can make the amounts wrong. */
export const [
  CURRENCY_PATTERN,
  DISCOUNT_PATTERN,
  PRICE_UNIT_PATTERN,
  DOCUMENT_TYPE_PATTERN,
  DEBIT_CREDIT_PATTERN,
  TAX_PATTERN,
] = compilePatterns(
  `(?:${ORDER}|${INVOICE}|${DOCUMENT})?(?:currency|curr?|crcy|ccy|wahrungs?|wahrg?|whg|wkz|waerk|wark|wars)(?:${ID}|iso(?:code)?|kennzeichen|schlussel)?`,
  '.*(?:discount|rabatt|nachlass).*|disc(?:percent|pct)?',
  'priceunit|preiseinheit|pe|per',
  `(?:${ORDER}|${INVOICE}|${DOCUMENT}|buchungs)?(?:type|typ|art)`,
  '(?:sollhaben|sh|debitcredit|drcr|dc)(?:kennzeichen|kz|indicator)?|shkzg',
  '.*(?:tax|vat|gst|mwst|steuer).*|ust.*',
);

export const LOCAL_CURRENCY_PATTERN = new RegExp(`${LOCAL_CURRENCY}$`);
export const DOCUMENT_TOTAL_PATTERN = new RegExp(`^(?!.*${LINE})(?:net|gross|${TOTAL})*(?:${DOCUMENT_WORD}.+)?$`);
