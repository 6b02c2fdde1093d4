/** @import { Gender } from '../../../domain/fields.js' */
import { useT } from '../../i18n/translate';
import { Avatar } from './Avatar';
import { NamePlate } from './NamePlate';
import { StatusChip } from '../text/StatusChip';

/**
 * The word agrees with the person's gender.
 * @param {{ gender: Gender, active: boolean }} props
 */
export function PersonStatusChip({ gender, active }) {
  const t = useT();
  const label = t(`users.status.${active ? 'active' : 'deactivated'}.${gender}`);
  return <StatusChip tone={active ? 'success' : 'neutral'} label={label} />;
}

/** @param {{ fullName: string, title: string, gender: Gender, active: boolean }} props */
export function PersonHeading({ fullName, title, gender, active }) {
  return (
    <NamePlate picture={<Avatar name={fullName} size={64} />} fullName={fullName} title={title}>
      <PersonStatusChip gender={gender} active={active} />
    </NamePlate>
  );
}
