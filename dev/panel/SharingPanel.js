import ListRow from '../../mobile/src/components/ListRow';
import Section from '../../mobile/src/components/Section';
import { useObservableState } from '../standIns/observableState';

export default function SharingPanel({ services }) {
  const { sharedText } = useObservableState(services.sharing.simulation);
  return (
    <Section title="Share sheet">
      <ListRow title="Last shared text" subtitle={sharedText ?? 'Nothing yet. A shared file is downloaded.'} />
    </Section>
  );
}
