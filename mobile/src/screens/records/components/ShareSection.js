import { formatRecordAsText } from '@roadlark/assistant/records';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import { showErrorToast } from '../../../components/toasts';
import { requireRecord } from '../../../db/repositories/recordQueryRepository';
import { useCopyText } from '../../../hooks/useCopyText';
import { shareOfferPdf } from '../../../records/recordActions';
import { selectOwnerKey } from '../../../redux/slices/workspaceSlice';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useRecordTranslation } from '../hooks/useRecordTranslation';

function SharePdfRow({ offer }) {
  const { t, lang } = useRecordTranslation();
  const runtime = useRuntime();
  const ownerKey = useSelector(selectOwnerKey);
  const [isPreparing, setIsPreparing] = useState(false);
  const [includesNotes, setIncludesNotes] = useState(false);

  async function sharePdf() {
    setIsPreparing(true);
    await shareOfferPdf(runtime, offer.id, { lang, includesNotes }).catch((error) => showErrorToast(t, error));
    setIsPreparing(false);
  }

  if (!ownerKey || offer.ownerKey !== ownerKey) {
    return <ListRow icon={FileDown} tone="textSecondary" title={t('share.pdf')} subtitle={t('share.pdfUnavailable')} />;
  }
  return (
    <>
      <ListRow
        icon={FileDown}
        title={t(isPreparing ? 'share.pdfPreparing' : 'share.pdf')}
        trailing={null}
        disabled={isPreparing}
        onPress={sharePdf}
      />
      {offer.body !== '' && (
        <SwitchRow
          icon={NotebookPen}
          title={t('share.includeNotes')}
          value={includesNotes}
          onValueChange={setIncludesNotes}
        />
      )}
    </>
  );
}

export default function ShareSection({ record }) {
  const { t, lang } = useRecordTranslation();
  const { database, services, reportError } = useRuntime();
  const copyText = useCopyText();

  // The record is read again, because the screen lags a moment behind an edit that was just saved.
  function exportText(deliverText) {
    requireRecord(database, record.id)
      .then((storedRecord) => deliverText({ title: storedRecord.title, text: formatRecordAsText(storedRecord, lang) }))
      .catch(reportError);
  }

  return (
    <Section title={t('share.title')}>
      <ListRow
        icon={Share}
        title={t('share.text')}
        trailing={null}
        onPress={() => exportText(services.sharing.shareText)}
      />
      <ListRow
        icon={Copy}
        title={t('share.copy')}
        trailing={null}
        onPress={() => exportText(({ text }) => copyText(text))}
      />
      {record.type === 'offer' && <SharePdfRow offer={record} />}
    </Section>
  );
}
