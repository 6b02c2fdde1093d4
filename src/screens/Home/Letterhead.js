import { CouncilLogo } from '../../components/CouncilLogo';
import { Muted } from '../../components/text/Muted';
import { NamePlate } from '../../components/people/NamePlate';
import { useMembership } from '../../data/session/actor';
import { serverUrl } from '../../data/http/server-address';

/** Who is signed in, under which title, and for which council. */
export function Letterhead() {
  const { council, fullName, title } = useMembership();
  const uri = council.logoUrl && serverUrl(council.logoUrl);
  const logo = <CouncilLogo name={council.name} uri={uri} size={64} />;
  return (
    <NamePlate picture={logo} fullName={fullName} title={title}>
      <Muted>{council.name}</Muted>
    </NamePlate>
  );
}
