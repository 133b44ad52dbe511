import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UserSearch from 'lucide-react-native/icons/user-search';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';

import { useDeletionRequestCount } from '../../../hooks/accounts/use-deletions';
import { useUser } from '../../../hooks/auth/use-session';
import { AppText } from '../../shared/AppText';
import { Badge } from '../../shared/Badge';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { formatBadgeCount } from '../../shared/CountBadge';
import { HeroCard } from '../../shared/layout/HeroCard';
import { Screen } from '../../shared/layout/Screen';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { TabHeader } from '../../shared/layout/TabHeader';
import { SettingsRow } from '../settings/SettingsRow';

export function MoreScreen() {
  const { email } = useUser();
  const deletionCount = useDeletionRequestCount();
  return (
    <Screen header={<TabHeader title="More" />}>
      <ScrollContent>
        <HeroCard>
          <AppText variant="label" color="onFill">
            Staff mode
          </AppText>
          <AppText variant="title" color="onFill">
            Recruitment team
          </AppText>
          <AppText variant="caption" color="onFill">
            {email}
          </AppText>
        </HeroCard>
        <MenuGroup>
          <MenuRow
            icon={UserSearch}
            tone="brand"
            title="People"
            description="Find a chef or client"
            onPress={() => router.navigate('/staff/people')}
          />
          <MenuRow
            icon={GraduationCap}
            tone="success"
            title="Learning modules"
            description="Write and publish for chefs"
            onPress={() => router.navigate('/staff/modules')}
          />
          <MenuRow
            icon={UserX}
            tone="warning"
            title="Deletion requests"
            description="Settle and complete"
            trailing={deletionCount > 0 && <Badge tone="warning" label={formatBadgeCount(deletionCount)} />}
            onPress={() => router.navigate('/staff/deletions')}
          />
          <MenuRow
            icon={Users}
            tone="info"
            title="Team"
            description="Add or remove recruiters"
            onPress={() => router.navigate('/staff/team')}
          />
        </MenuGroup>
        <MenuGroup>
          <SettingsRow />
        </MenuGroup>
      </ScrollContent>
    </Screen>
  );
}
