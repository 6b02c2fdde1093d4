import { deliver, networkError } from '../support/phone.js';

export const FAULTS = { requestLost: 0.1, replyLost: 0.15, duplicated: 0.05, serverErrors: 0.03 };

const serverError = () => ({ status: 500, headers: {}, data: '{"code":"server_error"}' });

/**
 * A network on which nothing moves until the schedule says so. A request's way out and its way back
 * are separate steps, so anything can happen in between, and a duplicate can arrive much later.
 */
export function createNetwork({ app, random, tally, tamper }) {
  const steps = [];
  let isFaulty = true;
  const strikes = (fault) => isFaulty && random.chance(FAULTS[fault]) && ++tally[fault];

  const adapter = (original) =>
    new Promise((resolve, reject) => {
      const request = tamper(original);
      const fail = () => reject(networkError());
      tally.requests += 1;
      if (strikes('requestLost')) return void steps.push(fail);
      if (strikes('serverErrors')) return void steps.push(() => resolve(serverError()));
      if (strikes('duplicated')) steps.push(() => deliver(app, request));
      steps.push(async () => {
        const reply = await deliver(app, request);
        steps.push(strikes('replyLost') ? fail : () => resolve(reply));
      });
    });

  return {
    adapter,
    isBusy: () => steps.length > 0,
    step: () => steps.splice(random.below(steps.length), 1)[0](),
    heal: () => void (isFaulty = false),
  };
}
