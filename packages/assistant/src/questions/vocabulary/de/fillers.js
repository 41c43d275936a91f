/**
 * German words that leave the result unchanged. grammar/fillers.js says where their classes matter. Umlauts are
 * transliterated, because Hermes stores a string that has one as UTF-16, which doubles its size in the bundle.
 */
export const FILLERS = {
  'filler:performance': `laeuft(|s), lief(|en|s), laufen, gelaufen, Zahlen, Ergebnis(|se), Geschaeft(|e), gemacht
    bring(t|en), brachte(|n), (|ein|rein)gebracht, (|rein|zusammen)gekommen, rein, erzielt, erwirtschaftet, geschafft
    abgeschnitten, steh(t|en|ts), Stand, eingefahren, eingespielt, Zahl, Bilanz, Zwischenstand, Ausbeute`,
  'filler:plain': `der, die, den, dem, ein, eine(|n), mir, uns, du, bitte, okay, ok, na, so, denn, doch, eigentlich
    schon, noch, auch, wie, bisher, bislang, hab(|e|en), hat, hatte(|n), zeig(|e), gib, sag, kannst, mach, kurz, sieht
    sah, alles, sich, Roadlark`,
  'filler:adjective': `gross~, stark~, wichtig~, erfolgreich~, gut~, direkt~, eigen~, fest~, echt~, speziell~, aktuell~
    derzeitig~, momentan~, frueher~, persoenlich~`,
  'filler:noun': `Daten, Auswertung, Statistik, Tabelle, Diagramm, Grafik, Frage, Info(|s), Groesse, Buecher(|n)
    System, Sortiment, Zeit, Ebene, Marke, Grenze, Schwelle, Kasse, Team, Chef, Chefin, Antwort, Angabe(|n), Auskunft
    Information(|en), Details, Kennzahl(|en), Datenbestand, Datensatz, Datenbank, Lage
    Gesamtbild, Bild, Groessenordnung, Hausnummer, Portfolio, Katalog, Programm, Praesentation, Folie(|n), Meeting
    Besprechung, Bericht, Report, Geschaefts(fuehrung|leitung|fuehrer), Vorstand, Vertriebs(leiter|leitung|meeting|runde)
    Controlling, Zentrale, Unterlagen, Notizen, Parkplatz, Nachmittag, Vormittag, Position, Treppchen
    Feld, Gewicht, Bedeutung, Umfang, Niveau, Ausmass, Leistung, Kuchen, Topf, Tasche, Konto, Minute`,
  'filler:other': `eine(|n|m|r|s), nen, ner, nem, n, s, all~, mich, dir, dich, man, euch, etwas, irgendwas
    irgendetwas, saemtlich~, (koennen|koennten|wuerden|zeigen|geben|sagen|wissen) Sie (|mir|uns), gern(|e), naja, ach
    oh, tja, eben, halt, bereits, wohl, etwa, circa, ca, rund, schnell, einfach, gerade, grad, gleich
    nachher, vielleicht, eventuell, wirklich, uebrigens, quasi, sozusagen, irgendwie, ganz, sehr
    bisherig~, bis (jetzt|heute|dato), (stand) (heute|jetzt), derzeit, zurzeit, jemals, inzwischen
    mittlerweile, wieder, erst, zwar, her, hin, ob, dass
    wenn, falls, viel, hoch, weit, weitem, mit Abstand, hinweg, lang, sonst, soweit, so weit, hab(|e|en|t), hat(|s)
    hast, hatte(|n|st), haett(|e|en), gehabt, ham, hamma, gewesen, waere(|n), wird, werden, wurde(|n), worden, geworden
    wuerd(|e|en|est), kann(|st), koennen, koennt(|e|en|est), konnte(|n), moecht(|e|en), will, wollen, wollte, darf
    brauch(|e|en), braeuchte, wuesste, wissen, weisst, ich weiss, weiss (ich|man), interessier(t|en), zeig(|e|en|st|t)
    anzeigen, gib(|t|ts|st), geben, gab(|s|en), gegeben, sag(|e|en|st), verrat(|e|en), lies, vorlesen, vor
    schau(|e|en|t), guck(|e|en), nachschauen, seh(|e|en), sah(|en), gesehen, such(|e|en), raussuchen, find(|e|en)
    pruef(|e|en), check, hol(|e|en|t), geholt, mach(|e|st), stell(|e|en|t), darstellen, erstell(|e|en), geh(|e)
    durchgehen, berechne(|n), ausrechnen, gerechnet, ermittle, ermitteln, bring(|t|en), einbring(t|en)
    erziel(t|en|te|ten), erwirtschafte(t|n|te|ten), generier(t|en|te|ten), erreich(t|en|te|ten), schaff(t|en|te|ten)
    (|rein|herein|raus|heraus|zusammen|rum|an)gekommen, reinkam(|en), reinkommt, (|ein|raus|weg)gegangen, eingegangen~
    (|ge|ver)bucht, verzeichne(t|n|te|ten), erhalten, (|rein)bekommen, gekriegt
    (|an|auf)gelaufen, liefert(|e), liefern, lieg(t|en|e), lag(|en), gelegen, stand(|en), betr(aegt|ug|agen|ugen)
    bel(aeuft|ief), bleib(t|en), blieb(|en), (|uebrig|haengen)geblieben, haengen, uebrig, lautet, heiss(t|en), namens
    ausgemacht, ausmach(t|en), (traegt|tragen|trug|trugen), beigetragen, beigesteuert, steuert, sitz(t|en), ansaessig
    schneide(t|n), schnitt(en), ausgefallen, gelandet, landen, angefallen, abgewickelt, ergibt, ergab
    ergeben, sorg(t|en|te), gesorgt, passiert, erfolgt(|e), gehoeren, datiert, ueber den Tisch, ueber die Theke
    aufs Konto, auf das Konto, unterm Strich, unter dem Strich, am Ende, letztlich, netto, gemessen, bezogen auf
    betrachtet, hinsichtlich, bezueglich, in Sachen, angeht, betrifft, anhand, Basis, ausgedrueckt
    kurze Frage, Hoehe, Geschaeft(|e|s), Ware(|n), Sachen, Bereich, Zeitraum(|s), Laufe, Bringer(|n), Traeger, Treiber
    Vertrieb(|s), Raum, maessig, technisch, weise, normalerweise, ueblicherweise, typischerweise
    vor allem, einzig~, super, prima, klasse, perfekt, alles klar, schoen, interessant, verstehe, hoer, pass auf
    beide (Tage|Monate|Daten|Jahre) (eingeschlossen|inklusive|einschliesslich|mitgezaehlt|mitgerechnet), eingeschlossen
    draus, daraus, erweiter(|e|n), kuerz(|e|en), wiederhol(|e|en), wechsel, wechsle, betrachte(|n), beruecksichtig(e|en)
    bezieh dich, rueber, rum, drauf, dran, drueben, mitteilen, nachsehen, nachgucken, herausfinden, rausfinden
    raussuchst, vorstellen, durchgeben, erzaehl(|e|en), erinner(|e|n), neugierig, interessehalber, hilf
    helfen, noetig, benoetige, gefragt, frag(|en), wissen wollen, Form, Blick, auf einen Blick, Pi mal Daumen
    (an|ein)gesammelt, kassiert, realisiert, hingelegt, beschert, zustande, zusammengebracht, (rein|herein)geflossen
    geflossen, floss, vorzuweisen, aufzuweisen, vorweisen, auf die Beine, an den Mann, vom Hof
    ueber den Ladentisch, ueber die Ladentheke, ins Haus, kriegen, kriegt, bekomme(|n), bekam(|en), performt
    abschneiden, dasteh(t|en), aussehen, aussieht, ausgesehen, ausschaut, schauts, gehts, verbucht~, erzielt~
    erwirtschaftet~, getaetigt(e|en), gemacht~, generiert~, gebucht~, erfasst~, vorhanden~, verfuegen, zaehlt, gilt
    handelt, befinde(t|n), eh, sowieso, jedenfalls, immerhin, eigens, sofort, fix, flott, naemlich
    schliesslich, letztendlich, endlich, natuerlich, sicher, ehrlich, gesagt, ungefaehr~, genaue(|n|r), exakte(|n|r)
    konkret~, grob~, kurz~, rein(e|en|er), tatsaechlich~, generell, allgemein~, grundsaetzlich
    meistens, gewoehnlich, deutlich, klar, gell, oder so, weisst du, uebers, vorm, ueberm, seitens, hinein, mitsamt
    zeichne(|n), aufzeichnen, plotte(|n), visualisier(|e|en), skizzier(|e), praesentier(|e|en), analysier(|e|en)
    auswerten, werte aus, aufzeigen, ausspucken, spuck, (|ge)leiste(t|te|ten|n), beitragen, beisteuern, steuerte(|n)
    verantworte(t|n), verantwortlich, verdanken, zuzuordnen, verursacht, ausgeloest, Vorbereitung, vorbereiten, bereite
    (Jahres|Quartals|Monats|Kunden)(gespraech|bericht|meeting), spaeter, bald, von allen, Platz
    Rang, Rolle, spielt(|e), Performance, selbst, selber, miteinander, zueinander, voneinander, Seite, seitig
    Hinsicht, Sicht, Bezug, Massstab, Kriterium, zugrunde, Thema, Stichwort, ordentlich, richtig gut, kraeftig
    bisschen, paar, ein wenig, besonders, ziemlich, recht, eher, glaub(|e), denk(|e), Ahnung, keine Ahnung, vergessen
    parat, zur Hand, griffbereit, wissenswert, gewusst, Bescheid, lieb, nett, sei, hast du, haste, kannste, willst
    musst, sollst, magst, mag, tu, tut, getan, zu Buche, schlaegt, schlug(|en), zieht, zog(|en), gezogen
    reinkommen, rauskommen, rauskam, zusammenkommen, hereinkam(|en), einging(|en), vertreten, angesiedelt, beheimatet
    daheim, zuhause, wohnen, stammend~, gelistet, gefuehrt, hinterlegt, gespeichert, registriert, notiert
    eingetragen, eingetroffen, traf, reich(t|en), genueg(t|en), genug, im Kopf, in Tabellenform
    bilde(t|n|te|ten), bel(aufen|iefen), beziffer(|e|n|t), summierte(|n), darstell(t|te), stellte(|n), beleg(t|en|te|ten), rangier(t|en|te|ten)
    lande(t|te|ten), haelt, halten, hielt(|en), weist, weisen, wies(|en), besitz(t|en), umfass(t|en|te|ten), enth(aelt|alten|ielt), steckt, stecken
    erfolg(en|ten), fand(|en), stattgefunden, geschah, trudelte, eingetrudelt, flatterte, reingeflattert, eintraf, erhielt(|en), erhaelt, entstand(|en), entsteht
    ansehen, anschauen, angucken, einsehen, erfahren, herausbekommen, nachrechnen, ueberpruef(|e|en), abfragen, aufrufen, vorlegen, verschaff(|e), besorg(|e)
    verhalf, bewegt(|e), bewegen, erbracht, erbring(t|en), erbrachte(|n), einbrachte(|n), reinbring(t|en), spuel(t|te), gespuelt, abwickeln, wickel(t|n|te|ten)
    zusammenkam(|en), zusammenkommt, herauskommt, rauskommt, rausgesprungen, springt, sprang, anfiel, faellt, fallen, ausfiel, ausfaellt, faehrt, fuhr(|en)
    zugeordnet, zugerechnet, zuzurechnen, zurueckzufuehren, angesehen, genannt, gemeint, bekannt, interessant(e|en), gewuenscht~, entsprechend~, zugehoerig~
    anschliessend, zunaechst, vorab, diesmal, ebenfalls, ebenso, genauso, sogar, selbstverstaendlich, moeglichst, am liebsten, bitteschoen
    hinterher, voraus, herrscht, an Bord, sprich, das heisst, und zwar, in (Tausend|Tausenden|Millionen)
    (|ge)arbeitet, arbeite(n|te|ten), operier(t|en), wirtschafte(t|n), (naechste|weitere) Frage, als naechstes
    (letzte|erste|neue|andere) Frage, zu guter Letzt, zum Schluss, (zuerst|erst) mal, erstmal, Themenwechsel, keine Eile
    (|ich) weiss nicht (|mehr), mir nicht (sagen|zeigen|verraten), (mir|uns) am besten (den|die|das|mal), duerfte, bitten
    (teilen|nennen|verraten) Sie mir, geschwind, rasch, hau, leg, quer, bissl, nu, freundlich
    los, hoemma, sachma, samma, sach, kuck, woll, gelle, fei, oida
    eingeheimst, eingelangt, lukriert, gerundet, anno, ersuche, erbitte, Bekanntgabe, ma, kiek(|en), chasch, saege, schnaell`,
  'filler:other:vicinity': 'um',
  'filler:other:majority': 'immer, hauptsaechlich, ueberwiegend, vorwiegend',
  'filler:other:complement': '(alle|allen) anderen',
  'filler:other:timeOfDay': 'vorhin',
  'filler:other:location': 'hier',
};
