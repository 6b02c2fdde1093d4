import { CouncilLogo } from '../../components/CouncilLogo';
import { Muted } from '../../components/Muted';
import { NamePlate } from '../../components/NamePlate';
import { useMembership } from '../../data/actor';
import { serverUrl } from '../../data/server-address';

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
