import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import ContactAvatar from './ContactAvatar';

function ContactRow({ contact: { id, name, company, role, sharedWithAssistant }, showsCompany = true }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const subtitle = [showsCompany && company !== name && company, role].filter(Boolean).join(' · ');
  return (
    <Pressable
      role="button"
      aria-label={[name, subtitle, sharedWithAssistant && t('sharing.status')].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ContactDetail', { contactId: id })}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
    >
      <ContactAvatar name={name} />
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={1}>
          {name}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="caption" tone="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {sharedWithAssistant && <Icon icon={Sparkles} tone="brandText" size={16} />}
    </Pressable>
  );
}

export default memo(ContactRow);
