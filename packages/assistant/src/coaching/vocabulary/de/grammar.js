export const grammar = {
  contractions: `hab=habe, ham=haben, grad=gerade, grade=gerade, nix=nichts, nich=nicht, net=nicht, ned=nicht, ne=eine,
    nen=einen, nem=einem, ner=einer, is=ist, gibts=gibt es, gehts=geht es, tuts=tut es, wirds=wird es, liegts=liegt es,
    passts=passt es, siehts=sieht es, waers=waere es, waer=waere, brauch=brauche, glaub=glaube, nehm=nehme,
    krieg=kriege, kauf=kaufe, zahl=zahle, trau=traue, bestell=bestelle, entscheid=entscheide, bleib=bleibe,
    bekomm=bekomme, unterschreib=unterschreibe, sitz=sitze, hoer=hoere, komm=komme, mach=mache,
    seh=sehe, steh=stehe, wuerd=wuerde, haett=haette, erstmal=erst mal, nochmal=noch mal, sowas=so was,
    gerne=gern, ok=okay, prozent=percent, andern=anderen, zuviel=zu viel, wieviel=wie viel, selber=selbst`,
  clitics: `'s=es`,
  negations: 'nicht nichts nie niemals niemand kein keine keinen keinem keiner keins kaum ohne weder',
  trailingNegations: 'nicht',
  contrastWords: 'aber sondern allerdings',
  nameSuffixes: 'hat bietet liefert macht gibt legt',
  particles: `aeh aehm hm ja doch mal halt eben denn eigentlich gar ueberhaupt leider einfach schlicht wirklich echt
    schon auch noch nur wohl ganz sehr ziemlich bitte dann da so also immer eh sowieso vielleicht genau absolut total`,
  functionWords: `der die das den dem des ein eine einen einem einer eines und oder aber wenn ob dass weil als also dann
    da hier es ich mich mir mein meine wir uns unser unsere unserer unseren sie ihnen ihr ihre ihren ihrem ihrer er ihn
    man sich ist sind war waren bin sein habe hat haben hatte wird werden wuerde wuerden waere kann koennen koennte
    koennten muss muessen soll sollen darf zu zum zur von vom in im an am auf aus bei beim mit nach vor fuer um ueber
    nicht kein keine ja nein doch mal noch schon auch nur so sehr jetzt dabei damit dafuer denn okay gut alle diese`,
  questionWords: `was wie warum wieso weshalb welche welcher welches welchen welchem wo wer wen wem wann woran worauf
    womit wofuer wodurch worum worin wovon wobei woher wozu inwiefern`,
  auxiliaries: `ist sind war waren haben hat haetten haette koennen kann koennte koennten wuerde wuerden waere waeren
    wollen sollen soll darf duerfte moechten gibt passt brauchen kennen nutzen kaufen bestellen arbeiten geht`,
  subjects: 'sie wir ich es das ihnen ihr ihre der die man',
  namePrefixes: 'als bei von mit zu firma gegenueber ueber',
  leadInWords: 'und also aber okay gut ja na dann aeh aehm mit in an auf fuer bei von zu aus seit bis um',
};
