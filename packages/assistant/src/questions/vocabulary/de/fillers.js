/** German words that leave the result unchanged. grammar/fillers.js says where their classes matter. */
export const FILLERS = {
  'filler:performance': `läuft(|s), lief(|en|s), laufen, gelaufen, Zahlen, Ergebnis(|se), Geschäft(|e), gemacht
    bring(t|en), brachte(|n), (|ein|rein)gebracht, (|rein|zusammen)gekommen, rein, erzielt, erwirtschaftet, geschafft
    abgeschnitten, steh(t|en|ts), Stand, eingefahren, eingespielt, Zahl, Bilanz, Zwischenstand, Ausbeute`,
  'filler:plain': `der, die, den, dem, ein, eine(|n), mir, uns, du, bitte, okay, ok, na, so, denn, doch, eigentlich
    schon, noch, auch, wie, bisher, bislang, hab(|e|en), hat, hatte(|n), zeig(|e), gib, sag, kannst, mach, kurz, sieht
    sah, alles, sich, Roadlark`,
  'filler:adjective': `groß~, stark~, wichtig~, erfolgreich~, gut~, direkt~, eigen~, fest~, echt~, speziell~, aktuell~
    derzeitig~, momentan~, früher~, persönlich~`,
  'filler:noun': `Zahl, Daten, Auswertung, Statistik, Tabelle, Diagramm, Grafik, Frage, Info(|s), Größe, Bücher(|n)
    System, Sortiment, Zeit, Ebene, Marke, Grenze, Schwelle, Kasse, Team, Chef, Chefin, Antwort, Angabe(|n), Auskunft
    Information(|en), Details, Kennzahl(|en), Datenbestand, Datensatz, Datenbank, Lage, Bilanz, Zwischenstand
    Gesamtbild, Bild, Größenordnung, Hausnummer, Portfolio, Katalog, Programm, Präsentation, Folie(|n), Meeting
    Besprechung, Bericht, Report, Geschäfts(führung|leitung|führer), Vorstand, Vertriebs(leiter|leitung|meeting|runde)
    Controlling, Zentrale, Unterlagen, Notizen, Parkplatz, Minute(|n), Nachmittag, Vormittag, Position, Treppchen
    Feld, Gewicht, Bedeutung, Umfang, Niveau, Ausmaß, Leistung, Kuchen, Topf, Tasche, Konto`,
  'filler:other': `eine(|n|m|r|s), nen, ner, nem, n, s, all~, mich, dir, dich, man, euch, etwas, irgendwas
    irgendetwas, sämtlich~, (können|könnten|würden|zeigen|geben|sagen|wissen) Sie (|mir|uns), gern(|e), gut, naja, ach
    oh, tja, eben, halt, bereits, wohl, etwa, ungefähr, circa, ca, rund, grob, schnell, einfach, gerade, grad, gleich
    nachher, vielleicht, eventuell, wirklich, tatsächlich, konkret, übrigens, quasi, sozusagen, irgendwie, ganz, sehr
    bisherig~, bis (jetzt|heute|dato), (stand) (heute|jetzt), derzeit, momentan, zurzeit, jemals, inzwischen
    mittlerweile, wieder, erst, zwar, her, hin, ob, dass
    wenn, falls, viel, hoch, weit, weitem, mit Abstand, hinweg, lang, sonst, soweit, so weit, hab(|e|en|t), hat(|s)
    hast, hatte(|n|st), hätt(|e|en), gehabt, ham, hamma, gewesen, wäre(|n), wird, werden, wurde(|n), worden, geworden
    würd(|e|en|est), kann(|st), können, könnt(|e|en|est), konnte(|n), möcht(|e|en), will, wollen, wollte, darf
    brauch(|e|en), bräuchte, wüsste, wissen, weißt, ich weiß, weiß (ich|man), interessier(t|en), zeig(|e|en|st|t)
    anzeigen, gib(|t|ts|st), geben, gab(|s|en), gegeben, sag(|e|en|st), verrat(|e|en), lies, vorlesen, vor
    schau(|e|en|t), guck(|e|en), nachschauen, seh(|e|en), sah(|en), gesehen, such(|e|en), raussuchen, find(|e|en)
    prüf(|e|en), check, hol(|e|en|t), geholt, mach(|e|st), stell(|e|en|t), darstellen, erstell(|e|en), geh(|e)
    durchgehen, berechne(|n), ausrechnen, gerechnet, ermittle, ermitteln, bring(|t|en), einbring(t|en)
    erziel(t|en|te|ten), erwirtschafte(t|n|te|ten), generier(t|en|te|ten), erreich(t|en|te|ten), schaff(t|en|te|ten)
    (|rein|herein|raus|heraus|zusammen|rum|an)gekommen, reinkam(|en), reinkommt, (|ein|raus|weg)gegangen, eingegangen~
    (|ge|ver)bucht, verzeichne(t|n|te|ten), erhalten, (|rein)bekommen, gekriegt
    (|an|auf)gelaufen, liefert(|e), liefern, lieg(t|en|e), lag(|en), gelegen, stand(|en), betr(ägt|ug|agen|ugen)
    bel(äuft|ief), bleib(t|en), blieb(|en), (|übrig|hängen)geblieben, hängen, übrig, lautet, heiß(t|en), namens
    ausgemacht, ausmach(t|en), (trägt|tragen|trug|trugen), beigetragen, beigesteuert, steuert, sitz(t|en), ansässig
    schneide(t|n), schnitt(en), ausgefallen, gelandet, landen, angefallen, abgewickelt, erfasst, ergibt, ergab
    ergeben, sorg(t|en|te), gesorgt, passiert, erfolgt(|e), gehören, datiert, über den Tisch, über die Theke
    aufs Konto, auf das Konto, unterm Strich, unter dem Strich, am Ende, letztlich, netto, gemessen, bezogen auf
    betrachtet, hinsichtlich, bezüglich, in Sachen, angeht, betrifft, anhand, Basis, ausgedrückt, Zahl(|en)
    kurze Frage, Höhe, Geschäft(|e|s), Ware(|n), Sachen, Bereich, Zeitraum(|s), Laufe, Bringer(|n), Träger, Treiber
    Vertrieb(|s), Raum, mäßig, technisch, weise, normalerweise, üblicherweise, typischerweise
    vor allem, einzig~, super, prima, klasse, perfekt, alles klar, schön, interessant, verstehe, hör, pass auf
    beide (Tage|Monate|Daten|Jahre) (eingeschlossen|inklusive|einschließlich|mitgezählt|mitgerechnet), eingeschlossen
    draus, daraus, erweiter(|e|n), kürz(|e|en), wiederhol(|e|en), wechsel, wechsle, betrachte(|n), berücksichtig(e|en)
    bezieh dich, rüber, rum, drauf, dran, drüben, mitteilen, nachsehen, nachgucken, herausfinden, rausfinden
    raussuchst, vorstellen, durchgeben, erzähl(|e|en), erinner(|e|n), interessieren, neugierig, interessehalber, hilf
    helfen, nötig, benötige, gefragt, frag(|en), wissen wollen, Form, Blick, auf einen Blick, Pi mal Daumen
    (an|ein)gesammelt, kassiert, realisiert, hingelegt, beschert, zustande, zusammengebracht, (rein|herein)geflossen
    geflossen, floss, aufgelaufen, vorzuweisen, aufzuweisen, vorweisen, auf die Beine, an den Mann, vom Hof
    über den Ladentisch, über die Ladentheke, ins Haus, kriegen, kriegt, bekomme(|n), bekam(|en), performt
    abschneiden, dasteh(t|en), aussehen, aussieht, ausgesehen, ausschaut, schauts, gehts, verbucht~, erzielt~
    erwirtschaftet~, getätigt(e|en), gemacht~, generiert~, gebucht~, erfasst~, vorhanden~, verfügen, zählt, gilt
    handelt, befinde(t|n), eh, sowieso, jedenfalls, immerhin, eigens, sofort, fix, flott, nämlich
    schließlich, letztendlich, endlich, natürlich, sicher, ehrlich, gesagt, ungefähr~, genaue(|n|r), exakte(|n|r)
    konkret~, grob~, kurz~, rein(e|en|er), tatsächlich~, generell, allgemein~, grundsätzlich
    meistens, gewöhnlich, deutlich, klar, gell, oder so, weißt du, übers, vorm, überm, seitens, hinein, mitsamt
    zeichne(|n), aufzeichnen, plotte(|n), visualisier(|e|en), skizzier(|e), präsentier(|e|en), analysier(|e|en)
    auswerten, werte aus, aufzeigen, ausspucken, spuck, (|ge)leiste(t|te|ten|n), beitragen, beisteuern, steuerte(|n)
    verantworte(t|n), verantwortlich, verdanken, zuzuordnen, verursacht, ausgelöst, Vorbereitung, vorbereiten, bereite
    (Jahres|Quartals|Monats|Kunden)(gespräch|bericht|meeting), später, bald, von allen, Platz
    Rang, Stelle, Rolle, spielt(|e), Performance, selbst, selber, miteinander, zueinander, voneinander, Seite, seitig
    Hinsicht, Sicht, Bezug, bezogen, Maßstab, Kriterium, zugrunde, Thema, Stichwort, ordentlich, richtig gut, kräftig
    bisschen, paar, ein wenig, besonders, ziemlich, recht, eher, glaub(|e), denk(|e), Ahnung, keine Ahnung, vergessen
    parat, zur Hand, griffbereit, wissenswert, gewusst, Bescheid, lieb, nett, sei, hast du, haste, kannste, willst
    musst, sollst, magst, mag, tu, tut, getan, Ganzen, zu Buche, schlägt, schlug(|en), zieht, zog(|en), gezogen
    reinkommen, rauskommen, rauskam, zusammenkommen, hereinkam(|en), einging(|en), vertreten, angesiedelt, beheimatet
    daheim, zuhause, wohnen, Sitz, stammend~, gelistet, geführt, hinterlegt, gespeichert, registriert, notiert
    eingetragen, eingetroffen, traf, reich(t|en), genüg(t|en), genug, im Kopf, in Tabellenform
    bilde(t|n|te|ten), bel(aufen|iefen), beziffer(|e|n|t), summierte(|n), darstell(t|te), stellte(|n), beleg(t|en|te|ten), rangier(t|en|te|ten)
    lande(t|te|ten), hält, halten, hielt(|en), weist, weisen, wies(|en), besitz(t|en), umfass(t|en|te|ten), enth(ält|alten|ielt), steckt, stecken
    erfolg(en|ten), fand(|en), stattgefunden, geschah, trudelte, eingetrudelt, flatterte, reingeflattert, eintraf, erhielt(|en), erhält, entstand(|en), entsteht
    ansehen, anschauen, angucken, einsehen, erfahren, herausbekommen, nachrechnen, überprüf(|e|en), abfragen, aufrufen, vorlegen, verschaff(|e), besorg(|e)
    verhalf, bewegt(|e), bewegen, erbracht, erbring(t|en), erbrachte(|n), einbrachte(|n), reinbring(t|en), spül(t|te), gespült, abwickeln, wickel(t|n|te|ten)
    zusammenkam(|en), zusammenkommt, herauskommt, rauskommt, rausgesprungen, springt, sprang, abgefallen, anfiel, fällt, fallen, ausfiel, ausfällt, fährt, fuhr(|en)
    zugeordnet, zugerechnet, zuzurechnen, zurückzuführen, angesehen, genannt, gemeint, bekannt, interessant(e|en), gewünscht~, entsprechend~, zugehörig~
    anschließend, zunächst, vorab, diesmal, ebenfalls, ebenso, genauso, sogar, selbstverständlich, möglichst, am liebsten, bitteschön
    hinterher, voraus, herrscht, an Bord, sprich, das heißt, und zwar, in (Tausend|Tausenden|Millionen)
    (|ge)arbeitet, arbeite(n|te|ten), operier(t|en), wirtschafte(t|n), (nächste|weitere) Frage, als nächstes`,
  'filler:other:vicinity': 'um',
  'filler:other:majority': 'immer, hauptsächlich, überwiegend, vorwiegend',
  'filler:other:complement': '(alle|allen) anderen',
  'filler:other:timeOfDay': 'vorhin',
  'filler:other:location': 'hier',
};
