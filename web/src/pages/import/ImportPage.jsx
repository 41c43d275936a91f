import { useParams } from 'react-router';
import ImportHome from './ImportHome.jsx';
import ImportWizard from './ImportWizard.jsx';

export default function ImportPage() {
  const importId = useParams()['*'];
  return importId ? <ImportWizard key={importId} importId={importId} /> : <ImportHome />;
}
