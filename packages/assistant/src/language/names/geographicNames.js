// translations.js explains the format. Names are transliterated as by `foldText`, because Hermes stores a string with
// a non-ASCII character as UTF-16, which doubles its size in the bundle.
export const COUNTRY_NAMES = `
Germany, Deutschland, German, deutsch, BRD, Bundesrepublik, (DE), (DEU)
Austria, Oesterreich, Austrian, oesterreichisch, (AT), (AUT)
Switzerland, Schweiz, Swiss, schweizerisch, (CH), (CHE)
France, Frankreich, French, franzoesisch, Franzosen, (FR), (FRA)
Italy, Italien, Italian, italienisch, (IT), (ITA)
Spain, Spanien, Spanish, spanisch, Spanier, (ES), (ESP)
Portugal, Portuguese, portugiesisch, (PT)
United Kingdom, UK, Great Britain, Britain, British, England, Grossbritannien, britisch, englisch, Briten, GB, (GBR)
United Kingdom, UK, Vereinigtes Koenigreich, Vereinigten Koenigreich, Vereinigte Koenigreich, (GB), (Grossbritannien)
Ireland, Irland, Irish, irisch, (IE)
Netherlands, Niederlande, Holland, Dutch, niederlaendisch, hollaendisch, (NL), (The Netherlands)
Belgium, Belgien, Belgian, belgisch, (BE)
Luxembourg, Luxemburg, (LU)
Denmark, Daenemark, Danish, daenisch, Daenen, (DK)
Sweden, Schweden, Swedish, schwedisch, (SE)
Norway, Norwegen, Norwegian, norwegisch, (NO)
Finland, Finnland, Finnish, finnisch, (FI)
Iceland, Island, Icelandic, islaendisch, (IS)
Poland, Polen, Polish, polnisch, (PL)
Czechia, Czech Republic, Tschechien, Czech, tschechisch, (CZ)
Slovakia, Slowakei, Slovak, slowakisch, (SK)
Slovenia, Slowenien, Slovenian, slowenisch, (SI)
Hungary, Ungarn, Hungarian, ungarisch, (HU)
Romania, Rumaenien, Romanian, rumaenisch, (RO)
Bulgaria, Bulgarien, Bulgarian, bulgarisch, (BG)
Croatia, Kroatien, Croatian, kroatisch, (HR)
Serbia, Serbien, Serbian, serbisch, (RS)
Greece, Griechenland, Greek, griechisch, (GR)
Estonia, Estland, Estonian, estnisch, (EE)
Latvia, Lettland, Latvian, lettisch, (LV)
Lithuania, Litauen, Lithuanian, litauisch, (LT)
Ukraine, Ukrainian, ukrainisch, (UA)
Russia, Russland, Russian, russisch, (RU)
Turkey, Tuerkiye, Tuerkei, Turkish, tuerkisch, (TR)
USA, US, United States, United States of America, the States, America, American, Amerika, amerikanisch
USA, US, United States, Vereinigte Staaten, Vereinigten Staaten, den Staaten, US-amerikanisch, stateside
Canada, Kanada, Canadian, kanadisch, (CA)
Mexico, Mexiko, Mexican, mexikanisch, (MX)
Brazil, Brasilien, Brazilian, brasilianisch, (BR)
Argentina, Argentinien, Argentinian, Argentine, argentinisch, (AR)
Venezuela, Venezuelan, venezolanisch, (VE)
Colombia, Kolumbien, Colombian, kolumbianisch, (CO)
Chile, Chilean, chilenisch, (CL)
Australia, Australien, Australian, australisch, (AU)
New Zealand, Neuseeland, neuseelaendisch, (NZ)
Japan, Japanese, japanisch, (JP)
China, Chinese, chinesisch, (CN)
India, Indien, Indian, indisch, (IN)
South Korea, Korea, Suedkorea, Korean, koreanisch, (KR)
Singapore, Singapur, Singaporean, (SG)
Philippines, Philippinen, Philippine, Filipino, philippinisch, (PH)
Indonesia, Indonesien, Indonesian, indonesisch, (ID)
South Africa, Suedafrika, South African, suedafrikanisch, (ZA)
Egypt, Aegypten, Egyptian, aegyptisch, (EG)
Morocco, Marokko, Moroccan, marokkanisch, (MA)
Saudi Arabia, Saudi-Arabien, (SA)
United Arab Emirates, UAE, Emirates, Vereinigte Arabische Emirate, Emirate, VAE, (AE)
`;

export const REGION_NAMES = `
North, northern, Nord, Norden, noerdlich
South, southern, Sued, Sueden, suedlich
East, eastern, Ost, Osten, oestlich
West, western, Westen, westlich
Central, centre, center, Mitte, zentral, Zentrum
Northeast, northeastern, Nordost, Nordosten
Northwest, northwestern, Nordwest, Nordwesten
Southeast, southeastern, Suedost, Suedosten
Southwest, southwestern, Suedwest, Suedwesten
Midwest, Mittlerer Westen, Mittleren Westen
Europe, European, Europa, europaeisch
North America, North American, Nordamerika, nordamerikanisch, (NA)
South America, South American, Suedamerika, suedamerikanisch
Latin America, Lateinamerika, LATAM
Asia Pacific, Asien-Pazifik, APAC
Asia, Asian, Asien, asiatisch
Africa, African, Afrika, afrikanisch
Middle East, Naher Osten, Nahen Osten, Nahost
Scandinavia, Skandinavien, Nordics
Domestic, Inland
Bavaria, Bayern, Bavarian, bayerisch
Saxony, Sachsen
Lower Saxony, Niedersachsen
Hesse, Hessen
Thuringia, Thueringen
North Rhine-Westphalia, Nordrhein-Westfalen, NRW
Tyrol, Tirol
`;

export const CITY_NAMES = `
Munich, Muenchen, Muenchner, (Munchen)
Cologne, Koeln, (Koln)
Nuremberg, Nuernberg
Hanover, Hannover
Brunswick, Braunschweig
Frankfurt, Frankfurt am Main, (Frankfurt a.M.)
Vienna, Wien
Zurich, Zuerich
Geneva, Genf, Geneve
Lucerne, Luzern
Brussels, Bruessel, Bruxelles
Antwerp, Antwerpen
Ghent, Gent
The Hague, Den Haag
Copenhagen, Kopenhagen, Kobenhavn
Aarhus, Arhus
Gothenburg, Goeteborg
Warsaw, Warschau, Warszawa
Krakow, Krakau
Gdansk, Danzig
Wroclaw, Breslau
Prague, Prag, Praha
Rome, Rom, Roma
Milan, Mailand, Milano
Turin, Torino
Venice, Venedig, Venezia
Florence, Florenz, Firenze
Naples, Neapel, Napoli
Bolzano, Bozen
Lisbon, Lissabon, Lisboa
Seville, Sevilla
Strasbourg, Strassburg
Athens, Athen
Moscow, Moskau
New York City, New York, NYC
Los Angeles, LA
Mexico City, Mexiko-Stadt, Mexico D.F.
Singapore, Singapur
Tokyo, Tokio
Beijing, Peking
`;
