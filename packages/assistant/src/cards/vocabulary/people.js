import { defineWords } from '../cardText.js';

export const NAME_PARTICLES = defineWords(
  'von vom van de der den del della di da dos du la le zu zur zum ten ter al el bin ben af op y und',
);

/** Titles that are also printed without a full stop. */
export const TITLE_WORDS = defineWords(`dr ddr prof professor dipl ing mag mmag di fh th tu eth hsg htl mr mrs ms miss
  mx sir dame rev herr frau ra ppa kommr kr mst dkfm`);

export const CREDENTIALS = defineWords(`ba bsc beng bed ma msc meng mba emba mas mph phd dphil md dds dmd dvm jd llb llm
  esq cpa cfa cfp pe pmp rn aia leed ap ceng aca fca acca fcca mrics frics riba hons fh eth hsg bakk pharmd`);

/** A grade such as Member or Fellow, followed by a British professional body. */
export const MEMBERSHIP_PATTERN =
  /^c?[amf](cips|cipd|cim|ciob|cilt|cma|iosh|imeche|iet|icheme|istructe|rcvs|bcs|rtpi|aat)$/;

export const GENERATION_SUFFIXES = defineWords('jr sr jun sen ii iii iv');

export const FIRST_NAMES = defineWords(`aaron achim adam adrian agnes ahmed ahmet aisha alan albert alex alexander
  alexandra alfred ali alice alina alison alois amanda amelia amir amy ana andre andrea andreas andrew andy angela
  angelika anita anja anke ann anna anne annette annika anthony antje anton antonio armin arne arthur ashley astrid axel
  ayse barbara barry beat beate ben benedikt benjamin bernd bernhard beth bettina bianca bill birgit bjoern bob brandon
  brenda brian brigitte britta bruce bruno callum carl carla carlos carmen carol carolin caroline carsten catherine
  charles charlie charlotte chloe chris christa christian christiane christina christine christoph christopher claire
  clara claudia claus colin connor constanze cornelia craig cynthia dagmar dan dana daniel daniela darren dave david
  dean deborah denise dennis derek detlef diana diane diego dieter dietmar dirk dominic dominik donald donna doris
  douglas eberhard edith edward eleanor elena elias elisabeth elizabeth elke ellen emil emily emma emre eric erich erik
  erika erin ernst erwin esther ethan eva fabian felix ferdinand finn fiona florian frank franz franziska frauke fred
  friedrich fritz gabriel gabriele gareth gary gavin gemma georg george gerald gerd gerhard gernot gisela giulia gordon
  grace graham greg gregor gudrun guenter guenther hanna hannah hannes hans harald harriet harry hartmut heather heidi
  heike heiko heinrich heinz helen helena helga helmut hendrik henning henrik henry herbert hermann holger holly horst
  hubert hugh ian ilse imogen ines inga inge ingo ingrid irene iris isabel isabella isabelle ivan jack jacob jacqueline
  jakob james jamie jan jana jane janet janina jasmin jason jean jeff jeffrey jennifer jenny jens jeremy jessica jill
  jim joachim joan joanna joanne jochen joe joerg johann johanna johannes john jonas jonathan jordan jose josef joseph
  joshua juan judith juergen julia julian julie justin jutta kai karen karin karl karsten kate katharina katherine
  kathleen kathrin katie katja katrin keith kelly ken kenneth kerstin kevin kim kimberly kirsten klaus konrad kristin
  kurt kyle lara larry lars laura lauren lea lee lena leo leon leonie liam linda lisa lorenz lothar louis louise luca
  lucas lucy ludwig luis luise lukas luke lutz magdalena maik maja malcolm malte manfred manuel manuela marc marcel
  marco marcus mareike maren margaret margit maria marianne marie marina mario marion mark markus marlene martha martin
  martina mary mathias matt matthew matthias max maximilian megan mehmet meike melanie melissa mia michael michaela
  michelle miguel mike miriam mohammed monica monika moritz murat mustafa nadia nadine nancy natalie nathalie nathan
  neil nicholas nick nico nicola nicolas nicole nigel niklas nils nina noah norbert olaf olga oliver olivia omar oskar
  otto owen pamela pascal patricia patrick paul paula peter petra phil philip philipp pia pierre piotr priya rachel
  rainer raj ralf ralph raphael ray raymond rebecca regina regula reinhard renate rene richard rita rob robert robin
  roger roland rolf roman ronald rosa rose ross roy rudolf ruediger russell ruth ryan sabine sabrina sally sam samantha
  samuel sandra sara sarah sascha scott sean sebastian sharon silke silvia simon simone sofia sonja sophia sophie stefan
  stefanie steffen stephan stephanie stephen steve steven stuart sue susan susanne sven svenja sylvia tamara tanja
  teresa terry theo theresa thomas thorsten tim timo timothy tina tobias todd tom toni tony torsten tracy travis trevor
  tyler udo ueli ulrich ulrike urs ursula ute uwe valentin valerie vanessa vera verena veronika victor victoria viktor
  vincent volker walter wayne wei wendy werner wiebke wilhelm will william wolfgang yusuf yvonne zoe`);

export const OCCUPATIONAL_SURNAME_PATTERN =
  /(meister|wirt|brauer|gaertner|schreiner|koch|winzer|tischler|kaufmann|foreman|carpenter|brewer|head|dean|steward|gardener|bank|service)$/;
