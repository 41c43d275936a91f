import { useState } from 'react';
import { useNavigate } from 'react-router';
import { useFeedback } from '../../hooks/useFeedback.js';
import {
  useCheckImportMutation,
  useCommitImportMutation,
  useDiscardImportMutation,
  useGetImportQuery,
} from '../../services/importApi.js';

const POLLING_INTERVAL_MS = 400;

export const isRunning = (upload) => upload?.status === 'checking' || upload?.status === 'importing';

/** The server's import row decides the step; only the options being edited are local. */
export function useImportWizard(importId) {
  const navigate = useNavigate();
  const { reportResult } = useFeedback();
  const query = useGetImportQuery(importId);
  useGetImportQuery(importId, { skip: !isRunning(query.data), pollingInterval: POLLING_INTERVAL_MS });
  const [checkImport, checkState] = useCheckImportMutation();
  const [commitImport, commitState] = useCommitImportMutation();
  const [discardImport] = useDiscardImportMutation();
  const [editedOptions, setEditedOptions] = useState(null);
  const options = editedOptions ?? query.data?.options ?? { encoding: 'utf-8' };

  return {
    query,
    options,
    isEditing: editedOptions !== null,
    isSubmitting: checkState.isLoading || commitState.isLoading || query.isFetching,
    editOptions: (changes) => setEditedOptions({ ...options, ...changes }),
    async startCheck(changes) {
      const { error } = await reportResult(checkImport({ id: importId, ...options, ...changes }));
      if (error) return;
      await query.refetch();
      setEditedOptions(null);
    },
    startCommit: (mode) => reportResult(commitImport({ id: importId, mode })),
    async discardUpload() {
      const { error } = await reportResult(discardImport(importId));
      if (!error) navigate('/import', { replace: true });
    },
  };
}
