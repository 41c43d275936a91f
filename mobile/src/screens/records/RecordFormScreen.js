import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { saveFormSubject } from '../../records/formSubject';
import { useGetFormSubjectQuery } from '../../redux/endpoints/recordEndpoints';
import { useRuntime } from '../../runtime/RuntimeContext';
import RecordForm from './components/RecordForm';

/** The route's parameters are `{ recordId }`, `{ draftId }` or the initial fields of a new record. */
export default function RecordFormScreen({ route }) {
  const runtime = useRuntime();
  const {
    currentData: subject,
    error,
    refetch,
  } = useGetFormSubjectQuery({ routeKey: route.key, params: route.params });
  if (!subject)
    return <Screen title="">{error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}</Screen>;
  return <RecordForm subject={subject} onSave={(content) => saveFormSubject(runtime, subject, content)} />;
}
