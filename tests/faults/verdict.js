import { isDeepStrictEqual } from 'node:util';

const numberIn = (note) => Number(/^change (\d+)$/.exec(note ?? '')?.[1]) || undefined;

/** A tap's number, for an event that a tap made; otherwise the event's id. */
export const markOf = (event) => event.check?.accuracyM ?? numberIn(event.note) ?? event.id;

/** A phone stops keeping sent work at a chosen sign-out, and at a hand-in. */
export const mayBeLost = (tap) => tap.isReleased && tap.predatesRestore;

export const changesTheTask = (event) => event.kind === 'status' || event.kind === 'assigned';
const isStale = (event) => ['conflict', 'earlier_change_refused'].includes(event.refusal);

/** Whether the task stood exactly as the tap's author saw it, so that nothing was in its way. */
function hadClearWay(tap, before, { taps, epoch }) {
  const changes = before.filter(changesTheTask).map(markOf);
  if (before.some((each) => each.refusal && tap.seen.has(markOf(each)))) return false;
  if (!epoch) return changes.every((mark) => tap.seen.has(mark));
  // A restore can undo what she saw. And a colleague's change, sent again, has a new version.
  const latest = taps[changes.at(-1) - 1];
  return isDeepStrictEqual(changes, tap.seenChanges) && latest?.email === tap.email;
}

function* faultsOnTimeline(tap, task, event, world) {
  const before = task.events.slice(0, task.events.indexOf(event));
  const isSameHand = (other) => other?.phone === tap.phone && other.email === tap.email;
  // A restore can undo what made her own earlier change fail. Sent again, that change is applied.
  const isOwnResent = (other) => isSameHand(other) && other.predatesRestore;
  const isKnown = (mark) => tap.seen.has(mark) || isOwnResent(world.taps[mark - 1]);
  const missedSomething = !before.filter(changesTheTask).map(markOf).every(isKnown);
  if (event.kind === 'status' && missedSomething) yield 'overwrote';
  if (isStale(event) && hadClearWay(tap, before, world)) yield 'refused for no reason';

  const isLaterTap = (other) => isSameHand(other) && other.number > tap.number;
  if (before.some((each) => isLaterTap(world.taps[markOf(each) - 1]))) yield 'out of order';

  if (!event.check || !tap.isSaved) return;
  const countsElsewhere = tap.door !== task.address.lat && !event.check.voided;
  if (event.check.passed !== tap.verdict.passed || countsElsewhere) yield 'misjudged';
}

function* faultsOf(tap, { tasks, held, photoNames }, world) {
  const task = tasks.find(({ id }) => id === tap.taskId);
  const events = task?.events.filter((event) => markOf(event) === tap.number) ?? [];
  const isOwn = ({ body }) => (body.accuracyM ?? numberIn(body.note)) === tap.number;
  const found = [...events, ...held.filter(isOwn)];
  const copies = tap.photos.map(({ name }) => photoNames.filter((each) => each === name).length);

  for (const count of [found.length, ...copies]) {
    if (count > 1) yield 'doubled';
    // A tap that the app never confirmed, because it was killed first, may or may not arrive.
    if (count === 0 && tap.isSaved && !mayBeLost(tap)) yield 'lost';
  }
  if (found.some(({ userId }) => world.emails.get(userId) !== tap.email)) yield 'miscredited';
  if (events.length > 0) yield* faultsOnTimeline(tap, task, events[0], world);
}

/** Holds what people tapped against the server's timelines, photos and held records. */
export function judgeTaps(world, stored) {
  return world.taps.flatMap((tap) =>
    [...faultsOf(tap, stored, world)].map((fault) => `${fault}: change ${tap.number}`),
  );
}

/** A draft stays, with its photo and under its author's id, or is held once because she has left. */
export function judgeDrafts({ drafts, emails }, { held, photoNames }) {
  return [...drafts].flatMap(({ name, photo, email, phone, isReleased }) => {
    const row = [...phone.disk.rows.keys()].find((key) => key.endsWith(`/${name}`));
    const handedIn = held.filter(({ body }) => body.note === name);
    const copies = photoNames.filter((each) => each === photo.name).length;
    if (handedIn.length > 1 || copies > 1) return `doubled: draft ${name}`;
    const authorId = row?.split('/')[1] ?? handedIn[0]?.userId;
    if (!authorId) return isReleased ? [] : `lost: draft ${name}`;
    if (emails.get(authorId) !== email) return `miscredited: draft ${name}`;
    const hasPhoto = row ? phone.files.has(photo.id) : copies === 1 || isReleased;
    return hasPhoto ? [] : `lost: the photo of draft ${name}`;
  });
}
