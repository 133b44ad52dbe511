import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import type { Role } from '../../../domain/accounts/user';
import { useUser } from '../../../hooks/auth/use-session';
import { AppText } from '../../shared/AppText';
import { Card } from '../../shared/layout/Card';
import { DetailRow, type DetailRowProps } from '../../shared/layout/DetailRow';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';

const CONTACT_DATA: DetailRowProps = {
  icon: Mail,
  tone: 'info',
  title: 'Email and phone',
  description: 'To sign you in, and so the recruitment team can reach you.',
};

const MESSAGE_DATA: DetailRowProps = {
  icon: MessageCircle,
  tone: 'info',
  title: 'Messages',
  description: 'Seen by the people in the conversation. Our team sees only support messages.',
};

const DEVICE_DATA: DetailRowProps = {
  icon: Bell,
  title: 'A notification address for this phone',
  description: 'To send you alerts. It’s removed when you sign out.',
};

const HELD_DATA: Record<Role, DetailRowProps[]> = {
  chef: [
    CONTACT_DATA,
    {
      icon: ChefHat,
      tone: 'brand',
      title: 'Profile, ratings and interview notes',
      description: 'To match you with jobs. Venues see your first name and initial.',
    },
    {
      icon: House,
      tone: 'accent',
      title: 'Home postcode',
      description: 'To find jobs near you. Venues see only a rounded distance.',
    },
    {
      icon: IdCard,
      tone: 'warning',
      title: 'Documents',
      description: 'The law requires a right-to-work check. Only you and our team can see them.',
    },
    {
      icon: Banknote,
      tone: 'success',
      title: 'Bank details and pay',
      description: 'To pay you each week. Bank details are stored encrypted.',
    },
    {
      icon: MapPin,
      tone: 'accent',
      title: 'Clock times and position',
      description:
        'Taken only when you clock in or out, to confirm your hours. Venues see how far away you were.',
    },
    MESSAGE_DATA,
    DEVICE_DATA,
  ],
  client: [
    CONTACT_DATA,
    {
      icon: Building,
      tone: 'brand',
      title: 'Business and billing details',
      description: 'To issue and send your invoices.',
    },
    {
      icon: MapPin,
      tone: 'accent',
      title: 'Venues and their pins',
      description: 'Shown to chefs with your bookings, and used to check clock-ins.',
    },
    {
      icon: CalendarClock,
      tone: 'success',
      title: 'Bookings, timesheets and ratings',
      description: 'To staff your kitchen, pay chefs and bill you.',
    },
    MESSAGE_DATA,
    DEVICE_DATA,
  ],
  recruiter: [
    {
      icon: Mail,
      tone: 'info',
      title: 'Work email',
      description: 'To sign you in. The rest of the team can see it.',
    },
    {
      icon: History,
      tone: 'warning',
      title: 'An audit log',
      description: 'It records who changed the team, exported payroll or deleted an account.',
    },
    {
      ...MESSAGE_DATA,
      title: 'Support replies',
      description: 'Seen by the chef or client, and by the team.',
    },
    DEVICE_DATA,
  ],
};

const DATA_CREDITS = [
  'Contains Ordnance Survey data © Crown copyright and database right 2025.',
  'Contains Royal Mail data © Royal Mail copyright and database right 2025.',
  'Source: Office for National Statistics licensed under the Open Government Licence v.3.0.',
  'Contains National Statistics data © Crown copyright and database right 2025.',
  'Northern Ireland district positions adapted from GeoNames (geonames.org), CC BY 4.0.',
];

export function YourDataScreen() {
  const { role } = useUser();
  return (
    <Screen header={<ScreenHeader title="Your data" />}>
      <ScrollContent>
        <Card label="What we hold and why">
          {HELD_DATA[role].map((row) => (
            <DetailRow key={row.title} {...row} />
          ))}
        </Card>
        <Card label="Postcode data credits">
          {DATA_CREDITS.map((credit) => (
            <AppText key={credit} variant="caption" color="textSecondary">
              {credit}
            </AppText>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
