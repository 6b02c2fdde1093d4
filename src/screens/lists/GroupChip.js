import { RemovableChip } from '../../components/lists/Filters';
import { useT } from '../../i18n/translate';

/**
 * Says that a list holds only what one notification is about.
 * @param {{ onChange: (changes: { groupId: undefined }) => void }} props
 */
export function GroupChip({ onChange }) {
  const t = useT();
  return (
    <RemovableChip
      label={t('notifications.itsRecords')}
      onRemove={() => onChange({ groupId: undefined })}
    />
  );
}
