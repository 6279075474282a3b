/** The English and French words that give a roster's layout away. Patterns have no accents. */

/** A text is tried against one pattern after another, so the last one folded is kept. */
let latest = { text: '', folded: '' };

function fold(text: string): string {
  if (text === latest.text) return latest.folded;
  const folded = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\ufe0f/g, '')
    .toLowerCase()
    .replace(/\((s|e|es)\)/g, '$1')
    .replace(/’/g, "'")
    .replace(/[\s_:.*"-]+/g, ' ')
    .trim();
  latest = { text, folded };
  return folded;
}

function matcher(before: string, after: string, words: string[]): (text: string) => boolean {
  const pattern = new RegExp(`${before}(?:${words.join('|')})${after}`);
  return (text) => pattern.test(fold(text));
}

const exactly = (...words: string[]) => matcher('^', '$', words);
const startingWith = (...words: string[]) => matcher('^', '\\b', words);
const containing = (...words: string[]) => matcher('\\b', '\\b', words);
/** The responses to an online form have its questions as headers. */
const FORM_PROMPT = '(?:(?:what is|what are|quel est|quelles sont) )?(?:your|votre|vos|ton|tes)';
/** Also "Commission 2", "2nd committee", "Name (required)" and "What is your name?". */
const header = (...words: string[]) =>
  matcher(
    `^(?:(?:\\d[a-z]{0,3}|${FORM_PROMPT}) )?`,
    '(?: ?(?:n° ?|#)?\\d+| ?\\?)?(?: ?\\(.*\\))?$',
    words
  );

const BODY = '(?:sub ?|sous )?(?:commission|committee|comite)';
const UNSEATED = `(?:no|sans|aucune) ${BODY}|unassigned`;

export const isFirstNameHeader = header('prenoms?|(?:first|given|fore) ?names?|first');
export const isSurnameHeader = header('noms? de famille|(?:last|family|sur) ?names?|last');
export const isNameHeader = header(
  "(?:full |member |councill?or )?name|nom(?: complet| de l'elue?| du membre)?",
  'nom(?: et|,| ?/)? ?prenom|prenom(?: et|,| ?/)? ?nom'
);
export const isPeopleHeader = header(
  '(?:(?:other|autres?|council|committee) )?(?:members?|membres?)(?: titulaires| suppleants)?',
  'names|noms|people|persons?|personnes?|who|qui|elue?s?|councill?ors?|conseill(?:er|ere)s?',
  'participante?s?|attendees|volunteer|benevole|titulaires|suppleante?s|substitutes',
  'players?|joueu(?:r|se)s?|adherente?s?|licenciee?s?',
  '(?:etaient |also )?(?:presente?s?|absente?s?|excusee?s?)|apologies',
  UNSEATED
);
export const isUnseatedLabel = header(UNSEATED);
export const isCommissionHeader = header(
  `(?:(?:nom de la|liste des|list of|les|the) )?${BODY}s?(?: name| municipales?| assignments?)?`,
  '(?:working )?groups?|groupes?(?: de travail)?|teams?|equipes?|boards|body|instances?',
  'member of|membre de|sits on|squads?',
  `(?:[a-z]+ )?(?:which|quelles?) ${BODY}s?\\b.*`
);
export const isUnrelatedHeader = header(
  '(?:adresse )?(?:e ?)?mail(?: address)?|courriel|(?:tele)?phone(?: number)?|tel|mobile|portable',
  'add?resse?|contact|roles?|fonctions?|qualite|position|title|titre|civilite|statu[st]|party|parti',
  'notes?|comments?|commentaires?|remarques?|remarks?|observations?|ward|district|age|sexe?|gender',
  'totals?|totaux|count|nombre|nb|#|n°|no|id|numero|number|date.*|since|depuis|active|actif',
  'timestamp|horodateur'
);

/** "Commission 2" may head a column, but it may as well be a name. */
export const isNumbered = (text: string): boolean =>
  /\d\W*$/.test(text.slice(-4)) && !/\d{4}|\(/.test(text);

export const namesABody = containing(BODY, 'board|panel|bureau|working group|groupe de travail');
const namesATopic = containing(
  'finances?|budget|audit|urbanisme?|planning|culture|sports?|travaux|works|voirie|roads|parks',
  'education|schools?|ecoles?|scolaires?|jeunesse|youth|environn?e?ment|housing|logement|health',
  'sante|social(?:es?)?|transports?|transportation|communication|securite|safety|tourisme?|events',
  'fetes|affaire?s|develop+e?ment|services?|policy|ethics|economie|patrimoine|ccas|council|conseil'
);
export const soundsLikeCommission = (text: string): boolean =>
  namesABody(text) || namesATopic(text);

export const namesADocument = containing(
  '(?:19|20)\\d\\d|liste?|roster|composition|tableau|annuaire|minutes|compte rendu|proces verbal',
  `${BODY}s|members|membres|membership|export(?:ed|e)?|report|page \\d+`
);
export const namesAnOrganisation = containing(
  'council|conseil|club|association|mairie|commune|ville de|town of|city of'
);

export const isGreeting = startingWith(
  'hi|hello|hey|dear|good (?:morning|afternoon|evening)|bonjour|bonsoir|salut|coucou',
  'chere?s?(?= [a-z]{2})|mesdames|messieurs(?=,|$)|madame, monsieur'
);
export const isSignOff = matcher('^', '(?: ?[,!].{0,30})?$', [
  '(?:best|kind|warm) (?:regards|wishes)|regards|best(?=,)|cheers|sincerely|yours(?: [a-z]+)?',
  '(?:many )?thanks(?: all| again| in advance| a lot)?|thank you|see you(?: [a-z]+){0,2}',
  "merci(?: a tous| beaucoup| d'avance)?|(?:bien |tres )?(?:cordialement|amicalement)|cdlt|amities",
  'bien a (?:vous|toi)|a bientot|bonne (?:journee|soiree|reception)|(?:[a-z]+ )?salutations.*',
]);
export const isMailFooter = startingWith('sent from|envoye (?:de|depuis)|.* (?:wrote|a ecrit)$');
export const isMailLabel = exactly(
  'from|to|cc|bcc|cci|subject|sent|re|fwd?|de|a|objet|envoye|date'
);
export const isNoteLabel = exactly(
  'notes?|nb|n b|ps|p s|source|updated|mise? a jour|lieu|venue',
  'votes?|pour|contre|abstentions?|quorum|(?:deliberation|resolution|item|point) .*\\d.*'
);
export const isPageNumber = exactly('page \\d+(?: ?(?:/|of|sur) ?\\d+)?');
export const isTotal = startingWith(
  '(?:sub ?|sous |grand )?(?:totals?|totaux)|nombre de|number of'
);
export const hasSentenceWords = containing(
  'meets|met on|appoints|resolved|agreed|se reunit|designe|delibere|adoptee?|unanimite|unanimously',
  "here (?:is|are)|here's|please|attached|below|as follows|let me|thanks|thank you",
  '(?:i|we|you|it|this|there|they) (?:am|is|are|was|have|has|will|can|hope|need)',
  '(?:is|are|was|were|will be|has been|have been) [a-z]+|voici|voila|veuillez|merci',
  "ci (?:joint|dessous|apres)|(?:je|nous|vous|sont|sera|seront|a ete) [a-z]{2,}|j'ai|c'est|n'hesitez"
);

export const isYes = exactly('x|y|yes|o|oui|true|vrai|ok|1|1[ ,]0+|[✓✔☑☒✅√●•■×+]');
export const isNo = exactly('|n|no|non|false|faux|0|0[ ,]0+|n/a|[☐□❌–—/]');
export const isEveryone = exactly(
  'every(?:one|body)|all(?: members| councill?ors)?|tous(?: les [a-z]+)?|tout le monde'
);
export const isEveryCommission = exactly(`(?:all|toutes|tous)(?: (?:the |les )?${BODY}s)?`);
export const isNothing = exactly(
  'none|nobody|aucune?|neant|personne|n/a|#n/a|null|tb[acd]|vacante?|vacancy|a (?:pourvoir|definir)|etc'
);
