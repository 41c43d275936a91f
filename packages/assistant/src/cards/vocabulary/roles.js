import { defineWords } from '../cardText.js';

export const ROLE_WORDS = defineWords(`manager director officer president vp svp evp avp ceo cfo cto coo cio cmo cso cro
  cpo ciso gm head chief lead leader owner proprietor proprietress founder cofounder partner principal chair chairman
  chairwoman chairperson executive supervisor superintendent foreman forewoman coordinator administrator assistant
  associate secretary treasurer controller buyer purchaser planner scheduler dispatcher estimator surveyor engineer
  technician mechanic electrician plumber carpenter joiner installer fitter operator inspector architect designer
  developer programmer analyst scientist researcher chemist consultant adviser advisor specialist expert strategist
  representative rep agent broker realtor trader salesman saleswoman salesperson merchandiser accountant auditor
  bookkeeper actuary underwriter solicitor barrister attorney lawyer counsel paralegal notary physician surgeon dentist
  nurse pharmacist veterinarian optician practitioner coach trainer instructor teacher headteacher lecturer professor
  fellow dean bursar registrar editor writer copywriter journalist translator interpreter photographer illustrator
  artist producer curator recruiter chef sommelier brewer brewmaster winemaker distiller roaster barista florist stylist
  master apprentice trainee intern clerk receptionist housekeeper landlord landlady licensee freelancer contractor
  steward liaison ambassador evangelist generalist maker decorator gardener grower
  chefin leitung vorstand vorstaendin geschaeftsfuehrung geschaeftsleitung verwaltungsrat direktion inh gf mitglied
  dekan dekanin rektor rektorin kauffrau sommeliere hebamme floristin friseur friseurin monteurin notar notarin wirt wirtin koch koechin obmann obfrau polier
  directeur directrice responsable gerant gerante conseiller conseillere direttore direttrice titolare responsabile`);

/** German builds roles as compounds, so their last part identifies them. */
export const ROLE_ENDING_PATTERN = new RegExp(
  `(${`leiter fuehrer fuhrer inhaber eigentuemer gruender gesellschafter prokurist direktor praesident manager berater
  betreuer referent assistent bearbeiter mitarbeiter kaeufer kaufer vertreter repraesentant disponent ingenieur techniker
  meister mechaniker mechatroniker elektroniker elektriker monteur installateur konstrukteur entwickler planer architekt
  designer gestalter grafiker fotograf redakteur texter uebersetzer dolmetscher anwalt anwaelt pruefer gutachter makler
  arzt aerzt apotheker therapeut praktiker optiker koordinator spezialist expert analyst controller buchhalter sekretaer
  trainer dozent lehrer sprecher wirt informatiker chemiker physiker logistiker kalkulator administrator treuhaender
  winzer brauer gaertner tischler schreiner hotelier gastgeber paechter partner professor chef volontaer kurator`
    .split(/\s+/)
    .join(
      '|',
    )})(in)?$|(beauftragte|vorsitzende|verantwortliche|sachverstaendige|bevollmaechtigte|angestellte|reisende)r?$|.(kauf|fach)(mann|frau)$|(fach|lehr|pflege)kraft$|(olog|agog)(e|in)$|...(leitung|vorstand|assistenz|experte|ologist|therapist)$`,
);

export const ROLE_MODIFIERS = defineWords(`senior sr junior jr deputy vice acting interim general managing regional area
  national international global european group key account accounts territory district branch country field technical
  commercial strategic corporate business development product project independent freelance chartered certified co
  stellv stv stellvertretender stellvertretende technischer technische kaufmaennischer kaufmaennische
  geschaeftsfuehrender geschaeftsfuehrende leitender leitende wissenschaftlicher wissenschaftliche strategischer`);

export const DEPARTMENT_WORDS = defineWords(`sales marketing purchasing procurement sourcing operations finance
  accounting logistics supply chain production manufacturing quality assurance engineering research maintenance
  facilities export import customer client service services support success relations communications human resources hr
  it people management administration compliance legal safety planning partnerships emea dach apac europe americas north
  south east west department dept division team
  vertrieb verkauf einkauf beschaffung aussendienst innendienst kundendienst kundenservice kundenbetreuung logistik
  produktion fertigung technik entwicklung forschung konstruktion instandhaltung qualitaetssicherung
  qualitaetsmanagement materialwirtschaft arbeitsvorbereitung buchhaltung finanzen controlling rechnungswesen personal
  verwaltung disposition lager versand beratung kommunikation vertriebsinnendienst vertriebsaussendienst abteilung
  bereich nord sued ost`);

/** Roles that are incomplete without the department that follows them. */
export const OPEN_ROLE_PATTERN =
  /(^| )((team|abteilungs|bereichs|gruppen)?leit(er|erin|ung)|referent(in)?|sachbearbeiter(in)?|head|[se]?vp|vice president)$/;
