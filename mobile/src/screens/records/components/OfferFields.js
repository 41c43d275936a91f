import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { ControlledDateField } from '../../../components/DateField';
import TextField from '../../../components/TextField';
import { showToast } from '../../../components/toasts';
import { createOfferFiguresSchema, toLineItemValues } from '../../../domain/recordForm';
import { useRecordTranslation } from '../hooks/useRecordTranslation';
import FieldRow from './FieldRow';
import LineItemEditor from './LineItemEditor';
import OfferFigures from './OfferFigures';

function OfferTotals({ control }) {
  const { lang } = useRecordTranslation();
  const schema = useMemo(() => createOfferFiguresSchema(lang), [lang]);
  const { data: offer = {} } = schema.safeParse(useWatch({ control }));
  return (
    <Card testID="offer-totals">
      <OfferFigures offer={offer} showsLines={false} />
    </Card>
  );
}

export default function OfferFields({ control, getValues }) {
  const { t, lang, labels } = useRecordTranslation();
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'lineItems' });
  const hasLines = fields.length > 0;

  function removeLine(index) {
    const values = getValues(`lineItems.${index}`);
    remove(index);
    showToast(t('lineItem.removed'), { actionLabel: t('common:undo'), onAction: () => insert(index, values) });
  }

  const currencyField = (
    <TextField
      control={control}
      name="currency"
      label={labels.currency}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={3}
    />
  );

  return (
    <>
      {fields.map((field, index) => (
        <LineItemEditor
          key={field.id}
          control={control}
          index={index}
          initialValues={field}
          onRemove={() => removeLine(index)}
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('lineItem.add')}
        onPress={() => append(toLineItemValues({ quantity: 1 }, lang))}
      />
      {hasLines ? (
        <>
          <FieldRow>
            <TextField control={control} name="discountPercent" label={labels.discountPercent} inputMode="decimal" />
            <TextField control={control} name="discountAmount" label={labels.discountAmount} inputMode="decimal" />
          </FieldRow>
          <OfferTotals control={control} />
          {currencyField}
        </>
      ) : (
        <FieldRow>
          <TextField control={control} name="amount" label={labels.netTotal} inputMode="decimal" />
          {currencyField}
        </FieldRow>
      )}
      <ControlledDateField control={control} name="validUntil" label={labels.validUntil} isClearable />
    </>
  );
}
