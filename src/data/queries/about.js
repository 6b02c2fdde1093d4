/** @import { About } from '../../../domain/accounts/account-schemas.js' */
import { useEffect } from 'react';
import { create } from 'zustand';
import { onNetworkChange } from '../../device/network-changes';
import { reportAs } from '../../device/report-error.js';
import { connect } from '../http/connection';

// Not a query: it is also needed before sign-in, where there is no query client.
const useKnown = create(() => /** @type {About} */ ({ privacyPolicyUrl: null }));

const load = () => connect()({ url: '/about' }).then(useKnown.setState, reportAs('about'));

/** What the server tells anyone about itself. */
export function useAbout() {
  useEffect(() => {
    load();
    return onNetworkChange(load);
  }, []);
  return useKnown();
}
