import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import ListRow from '../../mobile/src/components/ListRow';
import Section from '../../mobile/src/components/Section';
import SwitchRow from '../../mobile/src/components/SwitchRow';
import { useObservableState } from '../standIns/observableState';

const PAIRING_URL = `http://127.0.0.1:${process.env.EXPO_PUBLIC_PAIRING_PORT}/pairing-link`;

export default function WorkspacePanel({ services: { linking, network } }) {
  const [hasFailed, setHasFailed] = useState(false);
  const { isOffline } = useObservableState(network.simulation);

  async function pairWithSeededCompany() {
    const response = await fetch(PAIRING_URL, { method: 'POST' }).catch(() => null);
    setHasFailed(!response?.ok);
    if (response?.ok) linking.simulation.updateState({ url: (await response.json()).url });
  }

  return (
    <Section title="Company" footnote={hasFailed && 'The backend is not running. The terminal says why.'}>
      <ListRow icon={Link} title="Pair with Norvane Packaging" onPress={pairWithSeededCompany} />
      <SwitchRow
        title="No reception"
        value={isOffline}
        onValueChange={(value) => network.simulation.updateState({ isOffline: value })}
      />
    </Section>
  );
}
