// translations.js explains the format. Names are transliterated as by `foldText`, because Hermes stores a string with
// a non-ASCII character as UTF-16, which doubles its size in the bundle.
export const CATEGORY_NAMES = `
Furniture, Moebel, Mobiliar, Bueromoebel
Office Supplies, Buerobedarf, Bueromaterial, Bueromaterialien, Bueroartikel, Buerozubehoer
Stationery, Schreibwaren
Technology, tech, Technik, Technologie
Electronics, Elektronik, Elektro, Elektrogeraete
Appliances, Haushaltsgeraete
Equipment, Ausruestung, Geraete, Ausstattung
Machines, machinery, Maschinen
Tools, Werkzeuge
Spare Parts, Ersatzteile
Accessories, Zubehoer
Consumables, Verbrauchsmaterial
Services, Dienstleistungen
Maintenance, Wartung
Packaging, Verpackungen
Cleaning, Reinigung, Reinigungsmittel
Tableware, Geschirr
Lighting, Beleuchtung, Leuchten
Building Materials, Baustoffe
Chemicals, Chemikalien, Chemie
Paper, Papier
Phones, Telefone
Chairs, Stuehle, Stuhl
Tables, Tische
Books, Buecher
Toys, Spielzeug, Spielwaren
Clothing, apparel, clothes, Kleidung, Bekleidung
Shoes, footwear, Schuhe
Textiles, Textilien
Cosmetics, Kosmetik
Garden, Garten
Sports, Sport, Sportartikel
Home Goods, household, housewares, Haushaltswaren, Haushalt
Food, groceries, Lebensmittel, Nahrungsmittel
Beverages, drinks, Getraenke
Coffee, Kaffee
Tea, Tee
Wine, Wein
Beer, Bier
Spirits, Spirituosen
Dairy, Dairy Products, Milchprodukte, Molkereiprodukte, Milcherzeugnisse, Molkerei, Milchwaren
Cheese, Kaese
Confectionery, confections, sweets, candy, Suesswaren, Suessigkeiten, Suesses, Konfekt
Bakery, baked goods, Backwaren
Condiments, seasonings, Wuerzmittel, Gewuerze, Wuerzsossen, Wuerzsaucen
Spices, Gewuerze
Seafood, fish, Meeresfruechte, Fisch, Fisch und Meeresfruechte, Fischwaren
Meat, Fleisch, Fleischwaren
Poultry, Gefluegel
Meat and Poultry, (Meat Poultry), Fleisch und Gefluegel, Fleisch, Fleischwaren, Gefluegel
Grains, cereals, Grains and Cereals, (Grains Cereals), Getreide, Getreideprodukte, Cerealien, Getreide und Cerealien
Produce, fresh produce, fruit and vegetables, fruit and veg, Obst und Gemuese
Frozen Food, Tiefkuehlkost
Cars, Autos, Pkw
Classic Cars, Klassiker, klassische Autos, klassischen Autos
Vintage Cars, Oldtimer
Motorcycles, motorbikes, Motorraeder, Motorrad
Bicycles, bikes, Fahrraeder, Fahrrad
Trucks, lorries, Lkw, Lastwagen
Trucks and Buses, Lkw und Busse, Lkws und Busse, Lastwagen und Busse, Laster und Busse, Lkw, Lastwagen, Busse
Planes, aircraft, airplanes, aeroplanes, Flugzeuge, Flieger
Ships, boats, Schiffe, Schiff, Boote
Trains, Zuege, Zug, Eisenbahnen
`;

export const SEGMENT_NAMES = `
Consumer, Privatkunden, Endkunden, Verbraucher, Endverbraucher, Konsumenten, private customers, B2C
Corporate, Firmenkunden, Geschaeftskunden, Unternehmenskunden, B2B
Home Office, Heimbuero
Small Business, Kleinunternehmen, Kleinbetriebe
Midmarket, Mittelstand
Enterprise, Grossunternehmen, Konzerne
Government, public sector, Behoerden, Regierung, oeffentliche Hand, oeffentlicher Sektor
Channel Partners, Vertriebspartner
Retail, retailers, Einzelhandel, Einzelhaendler
Wholesale, wholesalers, Grosshandel, Grosshaendler
Industry, Industrie
Trades, Handwerk
Hotels, Hotellerie
Restaurants, Gastronomie
Catering, caterers, Kantinen
Healthcare, Gesundheitswesen
Education, Bildung
`;
