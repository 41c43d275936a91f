import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ label, value, onChangeText, className = '' }) {
  const { t } = useTranslation();
  return (
    <View
      className={`flex-row items-center gap-2 rounded-full border border-border bg-surfaceRaised pl-4 ${className}`}
    >
      <Icon icon={Search} size={18} />
      <AppTextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        className="min-w-0 flex-1"
      />
      {value !== '' && <IconButton icon={X} size={18} label={t('clearSearch')} onPress={() => onChangeText('')} />}
    </View>
  );
}
