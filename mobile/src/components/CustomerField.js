import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSuggestCustomersQuery } from '../redux/endpoints/vocabularyEndpoints';
import Chip from './Chip';
import TextField from './TextField';

/** A text field that suggests the user's own customers and those of the workspace. */
export default function CustomerField({ control, name = 'customer', ...props }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const { data: suggestions = [] } = useSuggestCustomersQuery(field.value ?? '');
  return (
    <View className="gap-2">
      <TextField
        control={control}
        name={name}
        label={t('customer')}
        autoCapitalize="words"
        autoCorrect={false}
        {...props}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => field.onChange(suggestion)} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
