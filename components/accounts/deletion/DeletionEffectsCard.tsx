import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';

import { PAY_RECORD_RETENTION_YEARS, RIGHT_TO_WORK_RETENTION_YEARS } from '../../../domain/accounts/deletion';
import type { Role } from '../../../domain/accounts/user';
import { Card } from '../../shared/layout/Card';
import { DetailRow, type DetailRowProps } from '../../shared/layout/DetailRow';

type DeletionEffects = Record<'removed' | 'kept', DetailRowProps[]>;

const CHEF_EFFECTS: DeletionEffects = {
  removed: [
    {
      icon: User,
      title: 'Sign-in and profile',
      description: 'With bank details, availability and open applications',
    },
    { icon: MessageCircle, title: 'Messages, notifications, reports and blocks' },
    { icon: Star, title: 'Reviews and interview notes' },
    { icon: MapPin, title: 'Clock-in positions' },
  ],
  kept: [
    {
      icon: ReceiptText,
      title: `Pay records, for ${PAY_RECORD_RETENTION_YEARS} years`,
      description: 'The name and amounts, as tax law requires. Seen only by our team and the venue invoiced.',
    },
    {
      icon: IdCard,
      title: `Right-to-work evidence, for ${RIGHT_TO_WORK_RETENTION_YEARS} years`,
      description: 'As the Home Office requires. Seen only by our team.',
    },
  ],
};

const CLIENT_EFFECTS: DeletionEffects = {
  removed: [
    { icon: User, title: 'Sign-in and business details' },
    { icon: Store, title: 'Venues and drafts', description: 'Bookings that are still open are closed' },
    { icon: MessageCircle, title: 'Messages, notifications, reports and blocks' },
    { icon: Star, title: 'Written reviews of chefs' },
  ],
  kept: [
    {
      icon: ReceiptText,
      title: `Invoices and pay records, for ${PAY_RECORD_RETENTION_YEARS} years`,
      description: 'The names, billing address and amounts, as tax law requires.',
    },
    {
      icon: MapPin,
      title: 'Chefs’ work history',
      description: 'Past bookings keep the venue’s address, and chefs keep their scores.',
    },
  ],
};

export function DeletionEffectsCard({ accountRole }: { accountRole: Role }) {
  const { removed, kept } = accountRole === 'chef' ? CHEF_EFFECTS : CLIENT_EFFECTS;
  return (
    <>
      <Card label="Removed for good">
        {removed.map((row) => (
          <DetailRow key={row.title} tone="danger" {...row} />
        ))}
      </Card>
      <Card label="Kept">
        {kept.map((row) => (
          <DetailRow key={row.title} tone="info" {...row} />
        ))}
      </Card>
    </>
  );
}
