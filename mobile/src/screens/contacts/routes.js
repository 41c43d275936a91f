import CustomerSummaryScreen from '../summary/CustomerSummaryScreen';
import CardScannerScreen from './CardScannerScreen';
import ContactDetailScreen from './ContactDetailScreen';
import ContactFormScreen from './ContactFormScreen';
import ContactListScreen from './ContactListScreen';

export const contactRoutes = {
  Contacts: ContactListScreen,
  ContactDetail: ContactDetailScreen,
  ContactForm: ContactFormScreen,
  CardScanner: CardScannerScreen,
  CustomerSummary: CustomerSummaryScreen,
};
