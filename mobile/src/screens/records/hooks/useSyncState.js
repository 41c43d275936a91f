import { useSelector } from 'react-redux';
import { getSyncState } from '../../../domain/recordRules';
import { selectIsOffline, selectOwnerKey } from '../../../redux/slices/workspaceSlice';

export function useSyncState(record) {
  return useSelector((state) =>
    getSyncState(record, { ownerKey: selectOwnerKey(state), isOffline: selectIsOffline(state) }),
  );
}
