export const CATEGORY_NAMES = `
Furniture, Möbel, Mobiliar, Büromöbel
Office Supplies, Bürobedarf, Büromaterial, Büromaterialien, Büroartikel, Bürozubehör
Stationery, Schreibwaren
Technology, tech, Technik, Technologie
Electronics, Elektronik, Elektro, Elektrogeräte
Appliances, Haushaltsgeräte
Equipment, Ausrüstung, Geräte, Ausstattung
Machines, machinery, Maschinen
Tools, Werkzeuge
Spare Parts, Ersatzteile
Accessories, Zubehör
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
Chairs, Stühle, Stuhl
Tables, Tische
Books, Bücher
Toys, Spielzeug, Spielwaren
Clothing, apparel, clothes, Kleidung, Bekleidung
Shoes, footwear, Schuhe
Textiles, Textilien
Cosmetics, Kosmetik
Garden, Garten
Sports, Sport, Sportartikel
Home Goods, household, housewares, Haushaltswaren, Haushalt
Food, groceries, Lebensmittel, Nahrungsmittel
Beverages, drinks, Getränke
Coffee, Kaffee
Tea, Tee
Wine, Wein
Beer, Bier
Spirits, Spirituosen
Dairy, Dairy Products, Milchprodukte, Molkereiprodukte, Milcherzeugnisse, Molkerei, Milchwaren
Cheese, Käse
Confectionery, confections, sweets, candy, Süßwaren, Süßigkeiten, Süßes, Konfekt
Bakery, baked goods, Backwaren
Condiments, seasonings, Würzmittel, Gewürze, Würzsoßen, Würzsaucen
Spices, Gewürze
Seafood, fish, Meeresfrüchte, Fisch, Fisch und Meeresfrüchte, Fischwaren
Meat, Fleisch, Fleischwaren
Poultry, Geflügel
Meat and Poultry, (Meat Poultry), Fleisch und Geflügel, Fleisch, Fleischwaren, Geflügel
Grains, cereals, Grains and Cereals, (Grains Cereals), Getreide, Getreideprodukte, Cerealien, Getreide und Cerealien
Produce, fresh produce, fruit and vegetables, fruit and veg, Obst und Gemüse
Frozen Food, Tiefkühlkost
Cars, Autos, Pkw
Classic Cars, Klassiker, klassische Autos, klassischen Autos
Vintage Cars, Oldtimer
Motorcycles, motorbikes, Motorräder, Motorrad
Bicycles, bikes, Fahrräder, Fahrrad
Trucks, lorries, Lkw, Lastwagen
Trucks and Buses, Lkw und Busse, Lkws und Busse, Lastwagen und Busse, Laster und Busse, Lkw, Lastwagen, Busse
Planes, aircraft, airplanes, aeroplanes, Flugzeuge, Flieger
Ships, boats, Schiffe, Schiff, Boote
Trains, Züge, Zug, Eisenbahnen
`;

export const SEGMENT_NAMES = `
Consumer, Privatkunden, Endkunden, Verbraucher, Endverbraucher, Konsumenten, private customers, B2C
Corporate, Firmenkunden, Geschäftskunden, Unternehmenskunden, B2B
Home Office, Heimbüro
Small Business, Kleinunternehmen, Kleinbetriebe
Midmarket, Mittelstand
Enterprise, Großunternehmen, Konzerne
Government, public sector, Behörden, Regierung, öffentliche Hand, öffentlicher Sektor
Channel Partners, Vertriebspartner
Retail, retailers, Einzelhandel, Einzelhändler
Wholesale, wholesalers, Großhandel, Großhändler
Industry, Industrie
Trades, Handwerk
Hotels, Hotellerie
Restaurants, Gastronomie
Catering, caterers, Kantinen
Healthcare, Gesundheitswesen
Education, Bildung
`;
