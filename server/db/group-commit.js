/** @import { Db } from './tables.js' */
import { CompiledQuery } from 'kysely';

/** A group closes after this many milliseconds, so that its first members are not kept waiting. */
const GROUP_TIME = 10;

const [SAVEPOINT, UNDO, RELEASE] = ['savepoint', 'rollback to', 'release'].map((verb) =>
  CompiledQuery.raw(`${verb} member`),
);

/** @typedef {{ run: (db: Db) => Promise<() => void>, reject: (error: unknown) => void }} Member */

/**
 * SQLite has one writer, and spends most of a write waiting for the disk. Writes that arrive
 * together therefore share a commit. Each is still all or nothing, inside a savepoint, and none is
 * answered before the commit is on disk.
 * @param {Db} writer
 * @returns {<T>(work: (db: Db) => Promise<T>) => Promise<T>}
 */
export function groupCommits(writer) {
  /** @type {Member[]} */
  const waiting = [];
  let isScheduled = false;

  /** @type {(db: Db, member: Member) => Promise<() => void>} */
  async function runAlone(db, { run, reject }) {
    await db.executeQuery(SAVEPOINT);
    const answer = await run(db).catch(async (error) => {
      // A full disk ends the whole transaction, savepoint and all.
      await db.executeQuery(UNDO).catch(() => Promise.reject(error));
      return () => reject(error);
    });
    await db.executeQuery(RELEASE);
    return answer;
  }

  async function commitGroup() {
    const group = waiting.splice(0, 1);
    /** @type {(() => void)[]} */
    const answers = [];
    try {
      await writer.transaction().execute(async (db) => {
        const began = performance.now();
        for (const member of group) {
          answers.push(await runAlone(db, member));
          if (performance.now() - began < GROUP_TIME) group.push(...waiting.splice(0, 1));
        }
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    isScheduled = false;
    schedule();
  }

  function schedule() {
    if (isScheduled || waiting.length === 0) return;
    isScheduled = true;
    setImmediate(commitGroup);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      /** @param {Db} db */
      async function run(db) {
        const result = await work(db);
        return () => resolve(result);
      }
      waiting.push({ run, reject });
      schedule();
    });
}
