import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { User } from '../../../domain/accounts/user';
import { countDaysBetween } from '../../../domain/core/calendar';
import { getLondonDate } from '../../../domain/core/london-time';
import { formatCount } from '../../../domain/core/text/format-text';
import { useAccountName } from '../../../hooks/accounts/use-deletions';
import { useToday } from '../../../hooks/core/use-now';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { Avatar } from '../../shared/Avatar';
import { Badge, type BadgeProps } from '../../shared/Badge';
import { RowLabel } from '../../shared/controls/RowLabel';
import { formatBadgeCount } from '../../shared/CountBadge';

/** UK GDPR allows one month to answer an erasure request. */
const RESPONSE_DEADLINE_DAYS = 28;

function getStatusBadge({ deletionStartedAt }: User, outstandingCount: number): BadgeProps {
  if (deletionStartedAt !== null) return { tone: 'danger', label: 'Not finished' };
  if (outstandingCount === 0) return { tone: 'success', icon: Check, label: 'Ready' };
  return { tone: 'warning', label: `${formatBadgeCount(outstandingCount)} to settle` };
}

/** `outstandingCount` is undefined while it loads. */
export function DeletionSummary({ user, outstandingCount }: { user: User; outstandingCount?: number }) {
  const name = useAccountName(user);
  const today = useToday();
  const isNarrowScreen = useIsNarrowScreen();
  const ageInDays =
    user.deletionRequestedAt === null ? 0 : countDaysBetween(getLondonDate(user.deletionRequestedAt), today);
  return (
    <>
      <View className="flex-row items-center gap-3">
        {!isNarrowScreen && <Avatar name={name} />}
        <RowLabel
          title={name}
          titleVariant="subheading"
          description={`${user.role === 'chef' ? 'Chef' : 'Client'} · ${user.email}`}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge
          tone={ageInDays >= RESPONSE_DEADLINE_DAYS ? 'danger' : 'neutral'}
          label={ageInDays > 0 ? `Asked ${formatCount(ageInDays, 'day')} ago` : 'Asked today'}
        />
        {outstandingCount !== undefined && <Badge {...getStatusBadge(user, outstandingCount)} />}
      </View>
    </>
  );
}
