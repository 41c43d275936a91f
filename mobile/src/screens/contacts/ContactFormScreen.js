import { useTranslation } from 'react-i18next';
import ContactForm from './components/ContactForm';
import { useContactForm } from './hooks/useContactForm';

export default function ContactFormScreen({ route: { params: { contact } = {} } }) {
  const { t } = useTranslation('contacts');
  const form = useContactForm(contact);
  return <ContactForm form={form} title={t(contact ? 'form.editTitle' : 'form.newTitle')} />;
}
