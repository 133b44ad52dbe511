import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';

import { getLondonTime } from '../../domain/core/london-time';
import type { Notification, NotificationType } from '../../domain/notifications/notification';
import { useCurrentJobText } from '../../hooks/matching/use-current-job-text';
import type { Tone } from '../../lib/theme';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { IconTile } from '../shared/IconTile';
import { Card } from '../shared/layout/Card';

const TILES: Record<NotificationType, { icon: LucideIcon; tone: Tone }> = {
  job_alert: { icon: ChefHat, tone: 'brand' },
  urgent_job_alert: { icon: Zap, tone: 'accent' },
  invitation: { icon: MailOpen, tone: 'info' },
  urgent_invitation: { icon: MailOpen, tone: 'accent' },
  verification: { icon: BadgeCheck, tone: 'info' },
  application: { icon: Users, tone: 'info' },
  hire: { icon: Handshake, tone: 'success' },
  booking_change: { icon: CalendarClock, tone: 'warning' },
  clock: { icon: Clock, tone: 'success' },
  timesheet: { icon: ClipboardCheck, tone: 'success' },
  dispute: { icon: TriangleAlert, tone: 'danger' },
  rating: { icon: Star, tone: 'warning' },
  pay: { icon: Wallet, tone: 'success' },
  message: { icon: MessageCircle, tone: 'info' },
  report: { icon: Flag, tone: 'warning' },
  account: { icon: User, tone: 'neutral' },
};

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}) {
  const { type, body, createdAt, readAt } = notification;
  const { title, isJobClosed } = useCurrentJobText(notification);
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-start gap-3">
        <IconTile icon={TILES[type].icon} tone={isJobClosed ? 'neutral' : TILES[type].tone} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row gap-2">
            <AppText variant="button" className="flex-1">
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {getLondonTime(createdAt)}
            </AppText>
          </View>
          <View className="flex-row items-center gap-2">
            <AppText variant="caption" color="textSecondary" className="flex-1">
              {body}
            </AppText>
            {readAt === null && (
              <View
                accessible
                role="img"
                aria-label="Unread"
                className="h-2.5 w-2.5 rounded-full bg-brandFill"
              />
            )}
          </View>
          {isJobClosed && (
            <View className="flex-row pt-1">
              <Badge label="This job has closed" />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}
