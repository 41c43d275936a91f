import { RECORD_TYPES } from '@roadlark/protocol';
import { DatePicker, Segmented, Select } from 'antd';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import SearchInput from '../../components/SearchInput.jsx';
import { useAccount } from '../../hooks/useAccount.js';
import { useGetMembersQuery } from '../../services/memberApi.js';

const toIsoDate = (day) => day?.format('YYYY-MM-DD');

export default function RecordFilters({ values, onChange }) {
  const { t } = useTranslation('records');
  const { isAdmin } = useAccount();
  const members = useGetMembersQuery(undefined, { skip: !isAdmin }).data?.items ?? [];
  const typeOptions = ['', ...RECORD_TYPES].map((type) => ({
    value: type,
    label: t(`filters.types.${type || 'all'}`),
  }));

  return (
    <div className="flex w-full flex-wrap items-center gap-3">
      <SearchInput label={t('filters.search')} value={values.search} onChange={(search) => onChange({ search })} />
      <Segmented
        aria-label={t('filters.type')}
        options={typeOptions}
        value={values.type ?? ''}
        onChange={(type) => onChange({ type })}
      />
      {isAdmin && (
        <Select
          allowClear
          showSearch={{ optionFilterProp: 'label' }}
          className="min-w-44 flex-1"
          aria-label={t('labels.member')}
          placeholder={t('filters.allMembers')}
          options={members.map(({ id, name }) => ({ value: id, label: name }))}
          value={values.memberId}
          onChange={(memberId) => onChange({ memberId })}
        />
      )}
      <DatePicker.RangePicker
        className="w-full sm:w-64"
        allowEmpty={[true, true]}
        format={t('filters.dateFormat')}
        placeholder={[t('filters.startDate'), t('filters.endDate')]}
        value={[values.startDate, values.endDate].map((date) => (date ? dayjs(date) : null))}
        onChange={(days) => onChange({ startDate: toIsoDate(days?.[0]), endDate: toIsoDate(days?.[1]) })}
      />
    </div>
  );
}
