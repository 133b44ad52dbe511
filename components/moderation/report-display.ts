import type { LucideIcon } from 'lucide-react-native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import User from 'lucide-react-native/icons/user';

import type { Report, ReportTarget } from '../../domain/moderation/report';
import type { BadgeProps } from '../shared/Badge';

export const TARGET_DISPLAYS: Record<ReportTarget['kind'], { label: string; icon: LucideIcon }> = {
  message: { label: 'Message', icon: MessageCircle },
  job: { label: 'Job', icon: ChefHat },
  review: { label: 'Review', icon: Star },
  person: { label: 'Person', icon: User },
};

export const STATUS_BADGES: Record<Report['status'], BadgeProps> = {
  open: { label: 'Open', tone: 'warning' },
  dismissed: { label: 'Dismissed', tone: 'neutral' },
  content_removed: { label: 'Content removed', tone: 'info' },
  author_suspended: { label: 'Suspended', tone: 'danger' },
};
