import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { showErrorToast } from '../../../components/toasts';
import { buildContactUrl, formatContactField } from '../../../domain/contactRules';
import { useCopyText } from '../../../hooks/useCopyText';
import { useServices } from '../../../runtime/RuntimeContext';

const ICONS_BY_FIELD = { phone: Phone, email: Mail, address: MapPin };

/** The call, mail and map buttons, and their values to copy. */
export default function ContactChannels({ contact }) {
  const { t } = useTranslation('contacts');
  const { linking } = useServices();
  const copyText = useCopyText();
  const savedFields = Object.keys(ICONS_BY_FIELD).filter((field) => contact[field]);
  const openChannel = (field) =>
    linking
      .openUrl(buildContactUrl(field, contact[field], Platform.OS))
      .catch(() => showErrorToast(t, { code: 'NO_APP' }));
  return (
    <>
      <View className="flex-row gap-2">
        {Object.entries(ICONS_BY_FIELD).map(([field, icon]) => (
          <Pressable
            key={field}
            role="button"
            disabled={!contact[field]}
            onPress={() => openChannel(field)}
            className={`flex-1 items-center gap-1 rounded-2xl bg-brand/15 px-1 py-3 active:opacity-60 ${contact[field] ? '' : 'opacity-40'}`}
          >
            <Icon icon={icon} tone="brandText" />
            <AppText variant="label" tone="brandText">
              {t(`channels.${field}`)}
            </AppText>
          </Pressable>
        ))}
      </View>
      {savedFields.length > 0 && (
        <Section>
          {savedFields.map((field) => (
            <ListRow
              key={field}
              title={formatContactField(contact, field)}
              subtitle={t(`fields.${field}`)}
              accessibilityHint={t('detail.copyHint')}
              trailing={<Icon icon={Copy} size={16} />}
              onPress={() => copyText(formatContactField(contact, field))}
            />
          ))}
        </Section>
      )}
    </>
  );
}
