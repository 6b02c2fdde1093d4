/** @import { Place } from '../../../domain/cases/address-schemas.js' */
import {
  mdiMapMarkerAlertOutline,
  mdiMapMarkerCheckOutline,
  mdiMapMarkerRadiusOutline,
} from '@mdi/js';
import { useT } from '../../i18n/translate';
import { StatusChip } from '../text/StatusChip';

const LOOKS = /** @type {const} */ ({
  verified: { tone: 'success', icon: mdiMapMarkerCheckOutline },
  approximate: { tone: 'info', icon: mdiMapMarkerRadiusOutline },
  unverified: { tone: 'warning', icon: mdiMapMarkerAlertOutline },
});

/** @param {{ address: Place }} props */
export function AddressChip({ address }) {
  const t = useT();
  const precision = address.approximate ? 'approximate' : 'verified';
  const state = address.verified ? precision : 'unverified';
  return <StatusChip {...LOOKS[state]} label={t(`cases.address.${state}`)} />;
}
