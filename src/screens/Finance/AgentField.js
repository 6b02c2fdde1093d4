import { PersonPicker } from '../../components/people/PersonPicker';
import { usePeople } from '../../data/queries/people';
import { useT } from '../../i18n/translate';

/** @param {{ value?: string | null, onChange: (agentId: string | null) => void, error: unknown }} props */
export function AgentField(props) {
  const t = useT();
  const people = usePeople({ includeLeft: true });
  return (
    <PersonPicker
      label={t('finance.line.agent')}
      nobodyLabel={t('finance.noAgent')}
      people={people}
      {...props}
    />
  );
}
