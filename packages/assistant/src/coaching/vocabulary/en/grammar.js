export const grammar = {
  contractions: `can't=can not, cant=can not, cannot=can not, won't=will not, wont=will not, shan't=shall not,
    ain't=is not, dont=do not, doesnt=does not, didnt=did not, isnt=is not, arent=are not, wasnt=was not,
    havent=have not, hasnt=has not, wouldnt=would not, couldnt=could not, let's=let us, lets=let us, im=i am,
    ive=i have, weve=we have, youve=you have, theyve=they have, youre=you are, theyre=they are, thats=that is,
    whats=what is, theres=there is, gonna=going to, wanna=want to, gotta=got to, ok=okay, till=until, til=until`,
  clitics: `n't=not, 've=have, 're=are, 'll=will, 'd=would, 'm=am, 's=is`,
  negations: 'not no never nothing nobody none hardly barely without neither',
  contrastWords: 'but however',
  nameSuffixes: 'has have do does offer offers offered gave give gives quoted deliver delivers supply supplies can',
  particles: `um uh er erm just really actually simply honestly basically probably still quite pretty rather always
    only already also all even very perfectly definitely certainly maybe possibly currently normally usually exactly
    absolutely totally completely please ever frankly obviously`,
  functionWords: `a an the and or but if so then than that this these those there here it its i me my we us our ours you
    your yours he him his she her they them their is are was were be been am do does did have has had will would shall
    should can could may might must to of in on at by for from with about as into over after before up out off down not
    no yes any some each every all both when while because get got let well okay now too very just one like`,
  questionWords: 'what how why which where who when whose',
  auxiliaries: 'do does did is are was were have has can could would will shall should may',
  subjects: 'you we i it that this they there your the he she anyone anybody',
  leadInWords: 'and so but okay well right now then also just um uh er fine good great sure in to for at with on by',
};
