import { showToast } from '../../mobile/src/components/toasts';
import { createObservableState } from './observableState';

/** Shows shared text in the development panel, and downloads a shared file. */
export function createSharingStandIns() {
  const simulation = createObservableState({ sharedText: null });
  const sharing = {
    simulation,
    deleteSharedFiles: () => simulation.updateState({ sharedText: null }),
    async shareText({ text }) {
      simulation.updateState({ sharedText: text });
      showToast('A phone opens its share sheet here.', { type: 'info' });
    },
    async shareFile({ fileName, bytes, mimeType }) {
      const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
  };
  return { sharing };
}
