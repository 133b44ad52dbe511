import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import DoorOpen from 'lucide-react-native/icons/door-open';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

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
  description: 'To sign you in. Only our team sees them, and can look you up by name, email or phone.',
};

const MESSAGE_DATA: DetailRowProps = {
  icon: MessageCircle,
  tone: 'info',
  title: 'Messages',
  description:
    'Seen by the people in the conversation. Our team sees support messages, and a reported message with the four before it.',
};

const SAFETY_DATA: DetailRowProps = {
  icon: ShieldAlert,
  tone: 'danger',
  title: 'Reports, blocks and suspensions',
  description:
    'Our team sees reports by or about you, and why you were suspended. Nobody is told that you blocked or reported them.',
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
      description: 'To find jobs near you. Our team sees it. Venues see only a rounded distance.',
    },
    {
      icon: CalendarClock,
      tone: 'info',
      title: 'Availability and work history',
      description:
        'Our team sees your days off, invitations, shifts, no-shows and late withdrawals. A venue sees your work for them, your shift count and when you start a permanent role.',
    },
    {
      icon: IdCard,
      tone: 'warning',
      title: 'Documents',
      description:
        'The law requires a right-to-work check. Only you and our team can see them, and any expiry date.',
    },
    {
      icon: Banknote,
      tone: 'success',
      title: 'Bank details and pay',
      description:
        'To pay you each week. Bank details are stored encrypted, and our team sees them to run payroll. We email you when they change.',
    },
    {
      icon: MapPin,
      tone: 'accent',
      title: 'Clock times and position',
      description:
        'Taken only when you clock in or out, to confirm your hours. Our team can see the position. Venues see how far away you were.',
    },
    MESSAGE_DATA,
    SAFETY_DATA,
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
      icon: DoorOpen,
      tone: 'warning',
      title: 'How to get in',
      description:
        'Who to ask for, their number and your directions. Seen by our team, and by chefs with an upcoming shift there.',
    },
    {
      icon: CalendarClock,
      tone: 'success',
      title: 'Bookings, timesheets and ratings',
      description: 'To staff your kitchen, pay chefs and bill you. Our team sees them, and your applicants.',
    },
    MESSAGE_DATA,
    SAFETY_DATA,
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
      description:
        'It records who changed the team, pay or a shift, handled a report, and unlocked, suspended or deleted an account.',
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
