import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import TextField from '../../../components/TextField';
import FieldRow from './FieldRow';

export default function LineItemEditor({ control, index, initialValues, onRemove }) {
  const { t } = useTranslation('records');
  const [isExpanded, setIsExpanded] = useState(Boolean(initialValues.discountPercent || initialValues.periodCount));
  const position = index + 1;
  const bindField = (field) => ({ control, name: `lineItems.${index}.${field}`, label: t(`lineItem.${field}`) });

  return (
    <Card role="group" aria-label={t('lineItem.title', { position })} className="gap-3">
      <View className="-my-3 -mr-3 flex-row items-center pl-1">
        <AppText role="heading" variant="strong" className="flex-1">
          {t('lineItem.title', { position })}
        </AppText>
        <IconButton
          icon={Trash}
          size={18}
          tone="textSecondary"
          label={t('lineItem.remove', { position })}
          onPress={onRemove}
        />
      </View>
      <TextField {...bindField('description')} />
      <FieldRow>
        <TextField {...bindField('quantity')} inputMode="decimal" />
        <TextField {...bindField('unit')} autoCapitalize="none" />
      </FieldRow>
      <TextField {...bindField('unitPrice')} inputMode="decimal" />
      {isExpanded ? (
        <FieldRow>
          <TextField {...bindField('discountPercent')} inputMode="decimal" />
          <TextField {...bindField('periodCount')} inputMode="decimal" hint={t('lineItem.periodCountHint')} />
        </FieldRow>
      ) : (
        <Button variant="tonal" icon={ChevronDown} label={t('lineItem.more')} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}
