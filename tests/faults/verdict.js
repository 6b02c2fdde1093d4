/** A tap's number, for an event that a tap made; otherwise the event's id. */
export function markOf(event) {
  return event.check?.accuracyM ?? (event.note ? Number(event.note.split(' ')[1]) : event.id);
}

const changesTheTask = (event) => event.kind === 'status' || event.kind === 'assigned';
const isStale = (event) => ['conflict', 'earlier_change_refused'].includes(event.refusal);

function* faultsOf(tap, events, taps) {
  const found = events.filter((event) => markOf(event) === tap.number);
  if (found.length > 1) yield 'doubled';
  // A tap that the app never confirmed, because it was killed first, may or may not arrive.
  if (found.length === 0 && tap.isSaved) yield 'lost';
  if (found.length === 0) return;

  const [event] = found;
  if (event.userId !== tap.authorId) yield 'miscredited';

  const before = events.slice(0, events.indexOf(event));
  const missedSomething = before.filter(changesTheTask).some((each) => !tap.seen.has(markOf(each)));
  if (event.kind === 'status' && missedSomething) yield 'overwrote';

  const builtOnRefused = before.some((each) => each.refusal && tap.seen.has(markOf(each)));
  if (isStale(event) && !missedSomething && !builtOnRefused) yield 'refused for no reason';

  const isLaterTap = (other) =>
    other?.number > tap.number && other.phone === tap.phone && other.authorId === tap.authorId;
  if (before.some((each) => isLaterTap(taps[markOf(each) - 1]))) yield 'out of order';
}

/** Holds what people tapped against the server's timelines, as a manager reads them. */
export function judgeTaps(taps, tasks) {
  return taps.flatMap((tap) => {
    const { events } = tasks.find(({ id }) => id === tap.taskId);
    return [...faultsOf(tap, events, taps)].map((fault) => `${fault}: change ${tap.number}`);
  });
}
