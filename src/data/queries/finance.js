/** @import { BulkLineInput, CaseBalance, ClosedBooks, FinanceLine, FinanceReport, LineFilter, LineInput, ReopeningInput, ReversalInput } from '../../../domain/finance/finance-schemas.js' */
/** @import { CreditorsQuery, CreditorTotals } from '../../../domain/finance/creditor-schemas.js' */
/** @import { Page } from './queries' */
/** @import { Period } from '../../../domain/finance/periods.js' */
import { useQuery } from '@tanstack/react-query';
import { api } from '../http/api';
import { ApiFailure } from '../http/failure';
import { usePagedQuery } from './queries';
import { useOnline } from '../http/reachability';
import { useWrite } from './write';

export const financeKey = ['finance'];

const invalidates = [financeKey];
const offline = new ApiFailure('offline');

/**
 * Money is never shown from memory: without a connection there is only the failure.
 * @template Data
 * @param {string} path
 * @param {Record<string, unknown>} [params]
 */
export function useFigures(path, params) {
  const online = useOnline();
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: [...financeKey, path, params],
    /** @returns {Promise<Data>} */
    queryFn: ({ signal }) => api.get(path, { params, signal }),
  });
  const failure = online ? error : offline;
  return { data: failure ? undefined : data, error: failure, refetch, isFetching };
}

/** @type {(period: Period) => ReturnType<typeof useFigures<FinanceReport>>} */
export const useFinanceReport = ({ from, to }) => useFigures('/finance', { from, to });

/** @type {(caseId: string) => ReturnType<typeof useFigures<CaseBalance>>} */
export const useCaseBalance = (caseId) => useFigures(`/cases/${caseId}/balance`);

/**
 * The same for a paged list.
 * @template {{ id: string }} Item
 * @param {'lines' | 'creditors'} name
 * @param {Record<string, unknown>} params
 */
function usePagedFigures(name, params) {
  const online = useOnline();
  /** @type {ReturnType<typeof usePagedQuery<Item>>} */
  const list = usePagedQuery({ queryKey: [...financeKey, name], path: `/finance/${name}`, params });
  return online ? list : { ...list, items: [], error: offline };
}

/** @type {(filter: LineFilter & { limit?: number }) => ReturnType<typeof usePagedFigures<FinanceLine>>} */
export const useFinanceLines = (filter) => usePagedFigures('lines', filter);

/** @type {(filter: Period & Partial<CreditorsQuery>) => ReturnType<typeof usePagedFigures<CreditorTotals>>} */
export const useCreditors = (filter) => usePagedFigures('creditors', filter);

/** @type {(filter: Period & Partial<CreditorsQuery>) => ReturnType<typeof useFigures<Page<CreditorTotals>>>} */
export const useTopCreditors = (filter) => useFigures('/finance/creditors', filter);

export function useAddLine() {
  return useWrite(
    /** @type {(line: LineInput, options: { key: string }) => Promise<FinanceLine>} */
    (line, options) => api.post('/finance/lines', line, options),
    { invalidates },
  );
}

/** @param {string} lineId */
export function useReverseLine(lineId) {
  return useWrite(
    /** @type {(reversal: ReversalInput, options: { key: string }) => Promise<FinanceLine>} */
    (reversal, options) => api.post(`/finance/lines/${lineId}/reversal`, reversal, options),
    { invalidates },
  );
}

export function useAddLineToEach() {
  return useWrite(
    /** @type {(line: BulkLineInput, options: { key: string }) => Promise<{ count: number }>} */
    (line, options) => api.post('/finance/lines/bulk', line, options),
    { invalidates },
  );
}

/** @type {() => ReturnType<typeof useFigures<ClosedBooks>>} */
export const useBooks = () => useFigures('/finance/books');

export function useCloseBooks() {
  return useWrite(
    /** @type {(closing: { through: string }, options: { key: string }) => Promise<ClosedBooks>} */
    (closing, options) => api.post('/finance/close', closing, options),
    { invalidates },
  );
}

export function useReopenBooks() {
  return useWrite(
    /** @type {(reopening: ReopeningInput, options: { key: string }) => Promise<ClosedBooks>} */
    (reopening, options) => api.post('/finance/reopen', reopening, options),
    { invalidates },
  );
}
