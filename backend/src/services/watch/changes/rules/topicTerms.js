/** Topics that borrow the category rules' vocabulary and override them: vacancies, charity, advice and disclaimers. */
export const OFF_TOPIC_TERMS = `m w d, w m d, m f d, f m d, we re hiring, we are hiring, vacanc*, apprentice*, graduates, charity, donat*, sponsor*
  volunteer*, wins … (award|prize), webinar, how to, # (tips|ways|reasons), subject to change, wir suchen, stellenangebot*, azubi*
  auszubildende*, ausbildung*, absolvent*, lehrling*, spende, spenden*, spendet, gewinnt … (*preis|*preise|*award)
  # (tipps|gruende), ratgeber, vorbehalten`;

/** Titles of advice, opinion and interviews. */
export const EDITORIAL_TERMS = `^(how|why|what|when|which|who|where|should|can|do|does|is|are|understanding|choosing|inside|thanks?)
  how (a|an|one|we|our|you), (#|three|four|five|six|seven|eight|nine|ten) (\\S+ )?(ways|reasons|steps|things|mistakes|questions|signs|myths|lessons|facts)
  guide, checklist, explained, explains, basics, faq, versus, vs, best practices?, tips, trends, insights, interview, talks about, a day in, behind the
  ^(wie|warum|was|wann|welche[rs]?|wer|wo|woran|worauf|so|darum|danke), wie (ein|eine|sie|wir|man), so (geht|gelingt|funktioniert|finden|bleib*)
  (#|drei|vier|fuenf|sechs|sieben|acht|neun|zehn) (\\S+ )?(gruende|schritten?|dinge|fehler|fragen|mythen|fakten), *tipps?, *trends, leitfaden
  checkliste, anleitung, erklaert, grundlagen, *wissen, richtig, im (vergleich|gespraech|portraet|ueberblick), hinter (den|die) kulissen, ein tag`;

const AWARDS = `*awards?, awarded, prizes?, finalists?, shortlisted, nominated, honou?red, \\S+(?<!end|start|rest) of the year, ranking, medal, sustainability rating, ecovadis
  (top|best) (employer|workplace)*, place to work, congratulat*, (re)?certif*, audit*, iso #, ausgezeichnet, auszeichnung*, praemiert, nominiert
  geehrt, ehrt, *sieger, jury, \\S+(?<!ende|anfang|mitte|laufe) des jahres, *siegel, *medaille, *arbeitgeber*, gratulier*, *zertifi*`;
const PUBLICATIONS = `(annual|sustainability|esg|impact) report, (annual|quarterly|financial|year|quarter|q[1-4]) results, revenue, turnover, dividend, white ?paper
  surveys?, podcast, newsletter, episode, blog, tutorial, our guide, case study, (customer|success) story, testimonial, regulations?, legislation
  *bericht, *umsatz, (quartals|geschaefts|halbjahres)zahlen, hauptversammlung, studie, *umfrage, *magazin, erfolgsgeschichte, referenz*
  kunden(geschichte|story|stimme*), praxisbeispiel, aus der praxis, *verordnung, *richtlinie, *gesetz`;
const EVENTS = `fair, trade show, expo, exhibit*, booth, stand [a-z]?#, halle? #, conference, congress, summit, *forum, keynote, *seminar*, webinars
  open (day|house), join us, see you, recap, look(ing|s)? back, in review, archives?, photos?, *messe, messe(stand|auftritt), *kongress, *konferenz
  *tagung, *schulung*, vortrag*, offenen tuer, *rueckblick, impressionen, archiv, fotos
  *minister(in)?, mayor, delegation, *buergermeister*, landra(t|etin), *abgeordnete*, zu (besuch|gast)`;
const STAFF_ACTIVITIES = `anniversary, birthday, celebrat*, party, festival, barbecue, (team|family|fun) (day|event|outing), marathon, tournament, football, runners
  hiring, careers?, apply (now|by), trainees?, interns?, internships?, students, pupils, school*, years of service, colleagues, wellbeing, mental health
  *jubilaeum, jubilar*, geburtstag, feier(t|n|te|ten), *feier, (sommer|familien|betriebs|hof|oktober|grill)fest, *ausflug, (firmen|stadt|spenden)lauf
  *turnier, *radel*, fussball*, *mannschaft, *trikots?, gesucht, karriere*, bewerb*, praktik(um|a|ant*), studierende*, *schueler*, *schule, kolleg*
  gesundheitstag*, (girls|boys|women s) day, frauentag, zukunftstag`;
const SOCIAL_RESPONSIBILITY = `charit*, fundrais*, food bank, hospice, trees, bees, beehives, wildflower*, (bio)?diversity, solar panels, photovoltai*
  (carbon|climate) (neutral*|footprint), net zero, emissions, *spende*, ehrenamt*, gemeinnuetzig*, tafel, *hospiz*, *verein, baeume, *bienen*
  artenvielfalt, solaranlage, klima(neutral|ziel)*, *emissionen`;
const SERVICE_NOTICES = `holidays?, christmas, season s greetings, happy (new year|easter), opening (hours|times), stocktak*, (scheduled|planned) maintenance
  privacy (policy|notice), cookies?, phishing, fraud*, website, logo, *feiertag*, weihnacht*, frohes?, betriebs(ferien|urlaub|ruhe), brueckentag
  oeffnungszeiten, *inventur, wartungs(arbeiten|fenster), datenschutz*, betrug*, gefaelscht*, webseite, homepage, internetauftritt`;

/** Recurring company news that changes nothing for a competitor's customers. */
export const ROUTINE_TERMS = [
  AWARDS,
  PUBLICATIONS,
  EVENTS,
  STAFF_ACTIVITIES,
  SOCIAL_RESPONSIBILITY,
  SERVICE_NOTICES,
].join();

/** Words that date or quantify a change, whatever its subject. */
export const CHANGE_TERMS = `new, now, no longer, will, soon, first, next, final, until, effective, ends, (has|have) (\\S+ )?*ed, currency, #%
  (from|as of|starting|by) (#|today|this|the (start|end)|january|february|march|april|may|june|july|august|september|october|november|december)
  (from|starting|this) (spring|summer|autumn|winter|*day), neu*, jetzt, nun, kuenftig*, bald, erstmals, (erste|letzte|naechste|kommende)[rsn]?
  nicht mehr, nur noch, ab, bis, (zum|seit dem) #, statt, euro`;
