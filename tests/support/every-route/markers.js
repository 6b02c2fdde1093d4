// What is planted, and who may see it. This file and the calls restate the permission rules on
// purpose: they import nothing of the product's, so a mistake there cannot excuse itself here.

export const FLAGS = [
  'task.view_all',
  'task.assign',
  'case.view_all',
  'case.create',
  'case.view_parties',
  'finance.view',
  'finance.edit',
  'finance.collect',
  'data.export',
  'admin.users',
  'admin.roles',
];

/** No flag, each flag alone, all flags but one, and all flags, by name. */
export const FLAG_SETS = Object.fromEntries([
  ['no flag', []],
  ...FLAGS.map((flag) => [`only ${flag}`, [flag]]),
  ...FLAGS.map((flag) => [`every flag but ${flag}`, FLAGS.filter((other) => other !== flag)]),
  ['every flag', FLAGS],
]);

// A rule takes a list of flags.
export const always = () => true;
export const never = () => false;
const asRule = (rule) => (typeof rule === 'string' ? (flags) => flags.includes(rule) : rule);
export const allOf =
  (...rules) =>
  (flags) =>
    rules.every((rule) => asRule(rule)(flags));
export const anyOf =
  (...rules) =>
  (flags) =>
    rules.some((rule) => asRule(rule)(flags));

// A record's side is where it stands from the reader: `own` is their task and its case, `beside` a
// colleague's task on that case, `foreign` a colleague's task on another case, and `former` a task
// on such a case that was taken from the reader.
export const seesCase = (side) =>
  side === 'own' || side === 'beside' ? always : allOf('case.view_all');
export const seesTask = (side) => (side === 'own' ? always : allOf('task.view_all'));
export const administers = anyOf('admin.users', 'admin.roles');
export const picksPeople = anyOf('task.assign', 'task.view_all', 'finance.edit', 'admin.users');

const PARTIES = 'case.view_parties';
const seesEither = (side) => anyOf(seesCase(side), seesTask(side));

const ofCase = (side) => ({
  reference: seesEither(side),
  address: seesEither(side),
  court: seesCase(side),
  creditor: allOf(seesEither(side), PARTIES),
  debtor: allOf(seesEither(side), PARTIES),
  debtorPhone: allOf(seesEither(side), PARTIES),
  accessNotes: allOf(seesEither(side), PARTIES),
  earlierName: allOf(seesCase(side), PARTIES),
  unverifiedReason: allOf(seesCase(side), PARTIES),
  closingReason: allOf(seesCase(side), PARTIES),
  positionReason: allOf(seesEither(side), PARTIES),
  fileName: allOf(seesCase(side), PARTIES),
  fileContent: allOf(seesCase(side), PARTIES),
  // It is also the balance of a case without finance lines.
  amountDue: allOf(seesEither(side), anyOf('finance.view', PARTIES)),
  lineAmount: allOf(seesCase(side), 'finance.view'),
  amountPaid: allOf(seesCase(side), 'finance.view'),
  lineLabel: allOf(seesCase(side), 'finance.view', PARTIES),
  reversalReason: allOf(seesCase(side), 'finance.view', PARTIES),
});

const ofTask = (side) => ({
  note: allOf(seesTask(side), PARTIES),
  instructions: allOf(seesTask(side), PARTIES),
  blockingNote: allOf(seesTask(side), PARTIES),
  liftingReason: allOf(seesTask(side), PARTIES),
  recipient: allOf(seesTask(side), PARTIES),
  capacity: allOf(seesTask(side), PARTIES),
  refusedNote: allOf(seesTask(side), PARTIES, 'task.assign'),
  latitude: allOf(seesTask(side), 'task.assign'),
  photoName: allOf(seesCase(side), PARTIES),
});

const RULES = {
  own: { ...ofCase('own'), ...ofTask('own') },
  beside: ofTask('beside'),
  foreign: { ...ofCase('foreign'), ...ofTask('foreign') },
  // She is told which task was taken from her. All else on it is as on a foreign one.
  former: { reference: always },
  office: {
    councilName: always,
    personName: anyOf(picksPeople, administers),
    email: administers,
    roleName: administers,
    rejectionReason: allOf('admin.users'),
    deviceName: allOf('admin.users'),
    // These are a colleague's alone.
    previewName: never,
    previewFile: never,
  },
};

function textOf(kind, serial) {
  if (kind === 'latitude') return `48.6921${serial}7`;
  if (kind === 'debtorPhone') return `0${serial}`.replace(/(..)(..)/, '06 39 98 $1 $2');
  return /amount/i.test(kind) ? `7${serial}357.91` : `zq${serial}marker`;
}

export const MARKERS = ['first', 'second']
  .flatMap((council) =>
    Object.entries(RULES).flatMap(([side, rules]) =>
      Object.entries(rules).map(([kind, isFor]) => ({ council, side, kind, isFor })),
    ),
  )
  .map((marker, index) => ({
    ...marker,
    name: `${marker.side} ${marker.kind} of the ${marker.council} council`,
    text: textOf(marker.kind, 100 + index),
  }));

/** One side's marker texts, by kind. */
export const markersOf = (council, side) =>
  Object.fromEntries(
    MARKERS.filter((marker) => marker.council === council && marker.side === side).map(
      ({ kind, text }) => [kind, text],
    ),
  );

export function markersIn(text) {
  const found = new Set(
    text.toLowerCase().match(/zq\d+marker|06 39 98 \d\d \d\d|7\d{3}357\.91|48\.6921\d{3}7/g),
  );
  return MARKERS.filter((marker) => found.has(marker.text));
}
