import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PublicChefProfile, Verification } from '../../domain/chefs/chef-profile';
import { LEVEL_LABELS, type ChefLevel } from '../../domain/core/levels';
import { useIsNarrowScreen } from '../../hooks/ui/use-is-narrow-screen';
import { AppText } from '../shared/AppText';
import { Avatar } from '../shared/Avatar';
import { Badge, type BadgeProps } from '../shared/Badge';
import { Card } from '../shared/layout/Card';
import { StatStrip } from '../shared/layout/StatStrip';

/** Maximum name length for the `title` variant, which would wrap a longer name mid-word. */
const MAX_TITLE_NAME_LENGTH = 24;

const VERIFICATION_BADGES: Record<Verification, BadgeProps> = {
  none: { label: 'Not verified' },
  pending: { label: 'Pending', tone: 'warning', icon: Clock },
  verified: { label: 'Verified', tone: 'success', icon: Check },
  rejected: { label: 'Not approved', tone: 'danger', icon: CircleAlert },
};

interface ChefSummaryProps {
  name: string;
  level: ChefLevel;
  verification: Verification;
  /** Shown below the name, inside the card. */
  children?: ReactNode;
}

export function ChefSummary({ name, level, verification, children }: ChefSummaryProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const isNameLong = name.length > MAX_TITLE_NAME_LENGTH;
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        {!(isNarrowScreen && isNameLong) && <Avatar name={name} isLarge />}
        <View className="flex-1 gap-1">
          <AppText variant={isNarrowScreen || isNameLong ? 'subheading' : 'title'} role="heading">
            {name}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <AppText color="textSecondary">{LEVEL_LABELS[level]}</AppText>
            <Badge {...VERIFICATION_BADGES[verification]} />
          </View>
        </View>
      </View>
      {children}
    </Card>
  );
}

export function ChefStats({
  chef,
}: {
  chef: Pick<PublicChefProfile, 'ratingAvg' | 'ratingCount' | 'shiftsCompleted'>;
}) {
  const { ratingAvg, ratingCount, shiftsCompleted } = chef;
  return (
    <StatStrip
      stats={[
        { label: 'Rating', value: ratingCount > 0 ? ratingAvg.toFixed(1) : 'New' },
        { label: ratingCount === 1 ? 'Review' : 'Reviews', value: String(ratingCount) },
        { label: shiftsCompleted === 1 ? 'Shift' : 'Shifts', value: String(shiftsCompleted) },
      ]}
    />
  );
}
