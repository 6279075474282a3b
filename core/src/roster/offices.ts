/** Roles and honorifics, which stand beside a name without being part of it. */

const RANK =
  '(?:(?:the|la|le|vice|co|deputy|acting|premi[eè]re?|\\d{1,2}(?:er|[eè]re|[eè]me|e|st|nd|rd|th))[ -]?){0,3}';
const OFFICE = [
  'chair(?:man|woman|person)?|pr[eé]sident|mayor|maire|adjoint|secretary|secr[eé]taire|treasurer',
  'tr[eé]sori[eè]re?|rapporteur|rapporteuse|clerk|convenor|lead(?:er)?|member|membre|titulaire',
  'suppl[eé]ant|substitute|alternate|deputy|d[eé]l[eé]gu[eé]|responsable|r[eé]f[eé]rent|observer',
  'councill?or|conseill[eè]re?(?: municipale?)?|ex[ -]officio|excus[eé]d?|absent|pr[eé]sent',
].join('|');
const ROLE = `${RANK}(?:${OFFICE})(?:\\(e\\)|·e|e)?s?`;
const COMPLEMENT = "(?: (?:of|for|de|du|des|aux?|à|en|charg[eé]e?) .*| d['’].*)?";
const ONLY_ROLE = new RegExp(
  `^(?!memb\\w+ (?:of|d))${ROLE}(?:[ /-]${ROLE}){0,2}${COMPLEMENT}\\.?$`,
  'i'
);

const HONORIFIC =
  '(?:mrs?|ms|mx|miss|dre?|prof|sir|cllr|rep|sen|hon|mm?|mmes?|mlle|monsieur|madame|messieurs|mesdames)';
const TITLES = new RegExp(`^(?:(?:${HONORIFIC}\\.?|${ROLE}) ){1,4}(?=\\D.)`, 'i');

/** "chair", "Vice-présidente", "adjoint aux finances". */
export function isRole(text: string): boolean {
  return ONLY_ROLE.test(text.trim());
}

/** Parts "Mme la présidente Léa" into what comes before the name, and the name. */
export function splitTitle(text: string): { title: string; name: string } {
  const [title = ''] = TITLES.exec(text) ?? [];
  return { title: title.trim(), name: text.slice(title.length) };
}
