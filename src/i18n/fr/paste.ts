import type { paste as english } from '../en/paste';

export const paste: typeof english = {
  title: 'Coller une liste',
  sources: 'Tableur, e-mail ou compte rendu',
  field: 'Votre liste',
  placeholder: 'Collez votre liste ici',
  fromClipboard: 'Coller ce que j’ai copié',
  noClipboard: 'Rien n’a pu être collé. Copiez votre liste, puis collez-la dans le champ.',
  examplesTitle: 'Toutes ces formes conviennent',
  examples: {
    byCommission: {
      title: 'Une ligne par commission',
      text: 'Finances\u00a0: Léa, Marc\nUrbanisme\u00a0: Marc, Inès',
    },
    byPerson: { title: 'Une ligne par personne', text: 'Léa, Finances\nMarc, Finances, Urbanisme' },
    sheet: {
      title: 'Des cellules de tableur',
      text: 'Un tableau, une grille de croix ou une simple colonne de prénoms',
    },
  },

  forms: {
    people: 'Lu comme une liste de personnes',
    commissions: 'Lu comme une liste de commissions',
    linePerCommission: 'Lu comme une commission par ligne, suivie de ses membres',
    linePerPerson: 'Lu comme une personne par ligne, suivie de ses commissions',
    linePerSeat: 'Lu comme une personne et une commission par ligne',
    commissionHeadings: 'Lu comme des commissions, avec leurs membres en dessous',
    personHeadings: 'Lu comme des personnes, avec leurs commissions en dessous',
    columnPerCommission: 'Lu comme une colonne par commission',
    columnPerPerson: 'Lu comme une colonne par personne',
    grid: 'Lu comme une grille, avec une ligne par personne',
    transposedGrid: 'Lu comme une grille, avec une ligne par commission',
  },
  swap: {
    people: 'Ce sont des commissions',
    commissions: 'Ce sont des personnes',
    both: 'Inverser personnes et commissions',
  },
  undo: 'Annuler mes corrections',
  ignored_one: 'Colonne non lue\u00a0: {{names}}',
  ignored_other: 'Colonnes non lues\u00a0: {{names}}',
  skipped_one: '{{count}} ligne ignorée',
  skipped_other: '{{count}} lignes ignorées',
  reasons: {
    title: 'un titre',
    header: 'des en-têtes de colonnes',
    mail: 'un élément d’e-mail',
    sentence: 'une phrase',
    total: 'un total',
    noName: 'aucun nom',
  },
  read: 'Lire',
  readLine: 'Lire la ligne {{line}}',
  new: 'À ajouter',
  known: 'Déjà là',
  newTotal: '{{total}} à ajouter',
  knownTotal: '{{total}} déjà là',

  line: 'Ligne {{line}}',
  correct: 'Corriger ce nom',
  useName: 'Valider ce nom',
  leaveOut: 'Écarter',
  nothingFound:
    'Aucun nom n’a été trouvé dans ce texte. Essayez une personne ou une commission par ligne.',
  textTooLong:
    'Une liste compte au plus {{limit, number}} caractères. Ne collez que les prénoms et les commissions.',
  tooManyMembers:
    'Un projet compte au plus {{limit}} membres. Avec cette liste, il en aurait {{total}}.',
  tooManyCommissions:
    'Un projet compte au plus {{limit}} commissions. Avec cette liste, il en aurait {{total}}.',
  unclearLayout: 'Cette liste peut se lire de plusieurs façons. Laquelle est la bonne\u00a0?',
  layouts: {
    people: 'Ce sont toutes des personnes',
    rows: 'Chaque ligne donne une personne, puis ses commissions',
    columns: 'La première ligne nomme les commissions, avec leurs membres en dessous',
    headings: 'Chaque paragraphe commence par une commission',
  },
  tooLong: {
    member: 'Un prénom compte au plus {{limit}} caractères. Raccourcissez celui-ci.',
    commission: 'Un nom de commission compte au plus {{limit}} caractères. Raccourcissez celui-ci.',
  },
  twice:
    '{{name}} apparaît deux fois. Fusionnez, ou ajoutez une initiale s’il s’agit de deux personnes.',
  often:
    '{{name}} apparaît {{times}} fois. Fusionnez, ou ajoutez des initiales s’il s’agit de plusieurs personnes.',
  nameOnLine: 'Prénom à la ligne {{line}}',
  merge: 'Même personne',
  someoneElse: 'Quelqu’un d’autre',
  maybeKnown: '{{name}} et {{known}}, déjà dans le projet\u00a0: est-ce la même personne\u00a0?',
  maybeInverted:
    '«\u00a0{{name}}\u00a0»\u00a0: une personne (nom, puis prénom), ou deux\u00a0? Votre réponse vaut pour toute la liste.',
  onePerson: 'Une personne',
  twoPeople: 'Deux personnes',
  oneOrSeveral:
    '«\u00a0{{name}}\u00a0»\u00a0: une seule commission, ou plusieurs ({{parts}})\u00a0?',
  one: 'Une seule',
  several: 'Plusieurs',
  unclearMark:
    'Dans cette grille, «\u00a0{{mark}}\u00a0» veut-il dire que la personne siège dans la commission\u00a0?',
  sameAsAbove:
    'La première cellule est vide. Ces lignes se rapportent-elles au nom du dessus, ici {{above}}\u00a0?',
  yes: 'Oui',
  no: 'Non',

  notSavedYet: 'Rien n’est enregistré avant l’import.',
  toSettle_one: '{{count}} point à régler avant d’importer',
  toSettle_other: '{{count}} points à régler avant d’importer',
  adds: 'Ajoute {{what}}',
  nothingNew: 'Toute cette liste est déjà dans le projet.',
  import: 'Importer',
  imported: 'Vous avez ajouté {{what}}',
};
