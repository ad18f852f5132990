import type { Contact } from '@erp/domain/parties/entities';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { joined } from '../../ui/language';
import { Row } from '../../ui/row';

function dialing(phone?: string) {
  const href = phone && `tel:${phone.replace(/[^\d+]/g, '')}`;
  // A tablet may have nothing to dial with.
  return href ? { href, onPress: () => void Linking.openURL(href).catch(() => {}) } : {};
}

export const ContactRows = ({ contacts = [] }: { contacts?: Contact[] }) =>
  contacts.map(({ name, role, phone }, index) => (
    <Row key={index} icon={Phone} title={name} detail={joined(role, phone)} {...dialing(phone)} />
  ));
