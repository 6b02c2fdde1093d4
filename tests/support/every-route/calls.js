// For every route, valid requests and who may make them. A call has:
//   build(scene, side)  the request: {params, query, body, file}
//   access              'public', 'account', 'link' or 'sender' (a leaver too); without it, an active member of the council
//   needs, sees, allows rules on the reader's flags, whose failure is a 403, a 404 and a 422
//   colleagues          the record is the colleague's alone
//   inBothCouncils      the record is the reader, whom the other council has too
//   madeUpIds           its ids name no record, so any council takes it
//   keepsRefusal        a status change by a present or former assignee: refused, it is still kept
//   variesWith          for a slow call, the flags that shape its answer
//   download            fetches the file that the call leads to
//   byName              names its record by a name, which the other council does not have
//   isDocument          answers with a PDF, whose text stands for the body
import { BOOKS_CALLS } from './books-calls.js';
import { CASE_CALLS } from './case-calls.js';
import { DOCUMENT_CALLS } from './document-calls.js';
import { HELD_CALLS } from './held-calls.js';
import { always } from './markers.js';
import { OFFICE_CALLS } from './office-calls.js';
import { PAYMENT_CALLS } from './payment-calls.js';
import { TASK_CALLS } from './task-calls.js';

const BY_ROUTE = {
  ...TASK_CALLS,
  ...CASE_CALLS,
  ...BOOKS_CALLS,
  ...OFFICE_CALLS,
  ...HELD_CALLS,
  ...PAYMENT_CALLS,
  ...DOCUMENT_CALLS,
};

/** The calls to each of a server's routes. A route that has none stops the test. */
export const callsTo = (routes) =>
  routes.flatMap(({ method, url }) => {
    const route = `${method} ${url.replace(/^\/api/, '')}`;
    if (!BY_ROUTE[route])
      throw new Error(`Say who may call ${route} in tests/support/every-route.`);
    return [BY_ROUTE[route]].flat().map((call, index) => ({
      route,
      method,
      url,
      name: `${route} #${index + 1}`,
      ...call,
      build: async (scene) => (await call.build?.(scene, call.side)) ?? {},
      needs: call.needs ?? always,
      sees: call.sees ?? always,
      allows: call.allows ?? always,
    }));
  });
