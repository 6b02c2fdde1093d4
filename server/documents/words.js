import { FORMER_MEMBER, PRIVATE_PRODUCT_NOTICE } from '../../domain/labels.js';
import { MAX_ACCURACY_M, MAX_DISTANCE_M } from '../../domain/tasks/check-in.js';

/** @typedef {(first: string) => string} Phrase */

const en = {
  everyPage: {
    record: 'This document is a record, not a legal act.',
    notice: PRIVATE_PRODUCT_NOTICE.en,
    page: 'Page',
    signature: 'Signature',
  },
  /** @type {(when: string, timeZone: string) => string} */
  made: (when, timeZone) => `Made on ${when}. Times are those of ${timeZone}.`,
  /** @type {Phrase} */
  unconfirmed: (received) => `Time unconfirmed. The server received this on ${received}.`,
  formerMember: FORMER_MEMBER.en,
  file: 'File',
  court: 'Court',
  creditor: 'Creditor',
  debtor: 'Debtor',
  agent: 'Agent',
  date: 'Date',
  report: {
    title: 'Visit report',
    titleOfMany: 'Visit reports',
    address: 'Address',
    task: 'Task',
    withdrawn: 'Withdrawn',
    attempts: 'Attempts',
    noAttempt: 'No visit has been recorded.',
    otherCheckIns: 'Other check-ins',
    outcome: 'Outcome',
    recipient: 'Recipient',
    /** @type {Phrase} */
    formerAddress: (address) => `${address} (the file’s address at that time)`,
    checkIn: 'Check-in',
    checkInTime: 'Checked in',
    noCheckIn: 'None',
    passed: 'Passed',
    failed: 'Failed',
    /** @type {Phrase} */
    distance: (distance) => `${distance} from the address`,
    /** @type {Phrase} */
    accuracy: (distance) => `accurate to ${distance}`,
    failure: {
      too_far: `The limit is ${MAX_DISTANCE_M} m.`,
      inaccurate: `The position must be accurate to ${MAX_ACCURACY_M} m.`,
      mocked: 'The phone reported a simulated position.',
      no_position: 'The address had no position.',
    },
    voided: 'The address has been moved since, so this check-in no longer counts.',
    timeUnconfirmed: 'time unconfirmed',
    photos: 'Photos',
    /** @type {Phrase} */
    photosToCome: (count) => `${count} not received yet`,
    photoLost: 'Photo unavailable',
  },
  receipt: {
    title: 'Receipt',
    number: 'No.',
    method: 'Paid by',
    /** @type {(amount: string, reference: string, parties?: { debtor: string, creditor: string }) => string} */
    sentence: (amount, reference, parties) =>
      `The sum of ${amount} was received on file ${reference}` +
      (parties ? `, towards the debt of ${parties.debtor} to ${parties.creditor}.` : '.'),
    /** @type {Phrase} */
    voidSentence: (amount) => `It had been issued for the sum of ${amount}.`,
    void: 'Void',
    isVoid: 'This receipt is void: the office has cancelled the payment.',
    /** @type {Phrase} */
    reversed: (date) => `This receipt is void: the payment was reversed on ${date}.`,
    /** @type {Phrase} */
    bookedOn: (date) =>
      `The payment was entered in the books on ${date}. The date above is when it was taken.`,
    notBooked: 'The office has not yet entered this payment in the books.',
    subjectToClearing: 'Subject to the funds being received.',
  },
  statement: {
    title: 'Client statement',
    /** @type {(from: string, to: string) => string} */
    period: (from, to) => `From ${from} to ${to}`,
    files: 'Files',
    progress: 'Progress',
    amountDue: 'Amount due',
    billed: 'Fees',
    costs: 'Costs',
    collected: 'Collected',
    collectedToDate: 'Collected to date',
    leftToPay: 'Left to pay',
    total: 'Total',
    closed: 'Closed',
    noVisit: 'No visit',
    /** @type {(count: number, last: string) => string} */
    attempts: (count, last) =>
      count > 1 ? `${count} visits, last on ${last}` : `Visit on ${last}`,
    /** @type {(currency: string, to: string) => string[]} */
    reading: (currency, to) => [
      `Amounts are in ${currency}. Fees, Costs and Collected are those of the period. The other columns stand as on ${to}.`,
      'Left to pay is the amount due, with all fees and costs to that day, less all that was collected. It is nil on a closed or overpaid file.',
    ],
    /** @type {Phrase} */
    booksClosed: (date) => `The books are closed through ${date}.`,
    booksOpen: 'The books are still open for this period, so its figures may change.',
    notOver: 'This period is not over, so its figures are those known today.',
    ownOnly: 'This statement holds only the files that its author may see.',
  },
};

/** @type {typeof en} */
const fr = {
  everyPage: {
    record: 'Ce document est une pièce de suivi, et non un acte juridique.',
    notice: PRIVATE_PRODUCT_NOTICE.fr,
    page: 'Page',
    signature: 'Signature',
  },
  made: (when, timeZone) => `Établi le ${when}. Les heures sont celles du fuseau ${timeZone}.`,
  unconfirmed: (received) => `Heure non confirmée. Reçu par le serveur le ${received}.`,
  formerMember: FORMER_MEMBER.fr,
  file: 'Dossier',
  court: 'Juridiction',
  creditor: 'Créancier',
  debtor: 'Débiteur',
  agent: 'Agent',
  date: 'Date',
  report: {
    title: 'Rapport de visite',
    titleOfMany: 'Rapports de visite',
    address: 'Adresse',
    task: 'Tâche',
    withdrawn: 'Retirée',
    attempts: 'Passages',
    noAttempt: 'Aucune visite n’a été enregistrée.',
    otherCheckIns: 'Autres pointages',
    outcome: 'Résultat',
    recipient: 'Remis à',
    formerAddress: (address) => `${address} (adresse du dossier à cette date)`,
    checkIn: 'Pointage',
    checkInTime: 'Pointé le',
    noCheckIn: 'Aucun',
    passed: 'Réussi',
    failed: 'Échoué',
    distance: (distance) => `à ${distance} de l’adresse`,
    accuracy: (distance) => `à ${distance} près`,
    failure: {
      too_far: `La limite est de ${MAX_DISTANCE_M} m.`,
      inaccurate: `La position doit être connue à ${MAX_ACCURACY_M} m près.`,
      mocked: 'Le téléphone a signalé une position simulée.',
      no_position: 'L’adresse n’avait pas de position.',
    },
    voided: 'L’adresse a été déplacée depuis\u00a0: ce pointage ne compte plus.',
    timeUnconfirmed: 'heure non confirmée',
    photos: 'Photos',
    photosToCome: (count) => `${count} en attente de réception`,
    photoLost: 'Photo indisponible',
  },
  receipt: {
    title: 'Reçu',
    number: 'N°',
    method: 'Règlement',
    sentence: (amount, reference, parties) =>
      `La somme de ${amount} a été reçue au titre du dossier ${reference}` +
      (parties ? `, à valoir sur le montant dû par ${parties.debtor} à ${parties.creditor}.` : '.'),
    voidSentence: (amount) => `Il avait été délivré pour la somme de ${amount}.`,
    void: 'Annulé',
    isVoid: 'Ce reçu est annulé\u00a0: l’étude a annulé le paiement.',
    reversed: (date) => `Ce reçu est annulé\u00a0: le paiement a été extourné le ${date}.`,
    bookedOn: (date) =>
      `Le paiement a été comptabilisé le ${date}. La date ci-dessus est celle de sa remise.`,
    notBooked: 'L’étude n’a pas encore comptabilisé ce paiement.',
    subjectToClearing: 'Sous réserve d’encaissement.',
  },
  statement: {
    title: 'Relevé client',
    period: (from, to) => `Du ${from} au ${to}`,
    files: 'Dossiers',
    progress: 'Avancement',
    amountDue: 'Montant dû',
    billed: 'Honoraires',
    costs: 'Frais',
    collected: 'Encaissé',
    collectedToDate: 'Encaissé en cumul',
    leftToPay: 'Reste à payer',
    total: 'Total',
    closed: 'Clos',
    noVisit: 'Aucune visite',
    attempts: (count, last) =>
      count > 1 ? `${count} visites, la dernière le ${last}` : `Visite le ${last}`,
    reading: (currency, to) => [
      `Les montants sont en ${currency}. Honoraires, Frais et Encaissé sont ceux de la période. Les autres colonnes sont arrêtées au ${to}.`,
      'Le reste à payer est le montant dû, avec tous les honoraires et frais à cette date, moins tout l’encaissé. Il est nul sur un dossier clos ou trop payé.',
    ],
    booksClosed: (date) => `Les comptes sont clôturés jusqu’au ${date}.`,
    booksOpen:
      'Les comptes de cette période ne sont pas clôturés\u00a0: ses chiffres peuvent changer.',
    notOver: 'Cette période n’est pas terminée\u00a0: ses chiffres sont ceux connus à ce jour.',
    ownOnly: 'Ce relevé ne contient que les dossiers accessibles à son auteur.',
  },
};

export const WORDS = { en, fr };
