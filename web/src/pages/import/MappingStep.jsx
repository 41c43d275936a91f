import { findMissingSalesField } from '@roadlark/protocol';
import { Button } from 'antd';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import QueryState from '../../components/QueryState.jsx';
import { usePreviewImportQuery } from '../../services/importApi.js';
import ColumnSelects from './ColumnSelects.jsx';
import FormatOptions from './FormatOptions.jsx';
import FormatQuestion from './FormatQuestion.jsx';
import ImportErrorAlert from './ImportErrorAlert.jsx';
import SampleTable from './SampleTable.jsx';
import WizardActions from './WizardActions.jsx';

function FileProblem({ error, columns, wizard }) {
  const { t } = useTranslation('import');
  const { cause, readings } = error.details ?? {};
  if (readings)
    return <FormatQuestion details={error.details} onAnswer={(answer) => wizard.startCheck({ columns, ...answer })} />;
  const action = cause === 'invalidEncoding' && (
    <Button onClick={() => wizard.editOptions({ encoding: 'windows-1252' })}>{t('format.useWindows')}</Button>
  );
  return <ImportErrorAlert error={error} type={cause === 'ambiguousSheet' ? 'warning' : 'error'} action={action} />;
}

export default function MappingStep({ upload, wizard }) {
  const { t } = useTranslation('import');
  const { options, editOptions } = wizard;
  const query = usePreviewImportQuery({ id: upload.id, encoding: options.encoding, sheetName: options.sheetName });
  const preview = query.currentData;
  const columns = options.columns ?? preview?.columns ?? {};
  const missingField = findMissingSalesField(columns);
  const previewError = query.isError && query.error.details ? query.error : null;
  const error = previewError ?? (wizard.isEditing ? null : upload.error);
  const sheetNames = previewError?.details.choices ?? query.data?.sheetNames ?? [];

  return (
    <>
      {error && <FileProblem error={error} columns={columns} wizard={wizard} />}
      {missingField && preview?.mappingError && <ImportErrorAlert type="warning" error={preview.mappingError} />}
      {!previewError && (
        <Card
          title={t('columns.title')}
          description={t(preview?.isSavedMapping ? 'columns.saved' : 'columns.proposed')}
        >
          <QueryState query={query}>
            {({ headers }) => (
              <ColumnSelects
                headers={headers}
                columns={columns}
                onChange={(value) => editOptions({ columns: value })}
              />
            )}
          </QueryState>
        </Card>
      )}
      {preview && (
        <Card title={t('columns.sampleTitle')} isFlush>
          <SampleTable preview={preview} columns={columns} />
        </Card>
      )}
      <Card title={t('format.title')}>
        <FormatOptions
          options={{ ...options, sheetName: options.sheetName ?? preview?.sheetName }}
          sheetNames={sheetNames}
          onChange={editOptions}
        />
      </Card>
      <WizardActions onDiscard={wizard.discardUpload}>
        {preview && missingField && <p className="text-slate-600">{t(`columns.missing.${missingField}`)}</p>}
        <Button
          type="primary"
          disabled={!preview || missingField !== null}
          loading={wizard.isSubmitting}
          onClick={() => wizard.startCheck({ columns })}
        >
          {t('columns.check')}
        </Button>
      </WizardActions>
    </>
  );
}
