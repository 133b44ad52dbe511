import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { View } from 'react-native';

import { usePeopleSearch, type PersonSummary } from '../../../hooks/accounts/use-people';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { Avatar } from '../../shared/Avatar';
import { Badge } from '../../shared/Badge';
import { Button } from '../../shared/controls/Button';
import { RowLabel } from '../../shared/controls/RowLabel';
import { TextField } from '../../shared/forms/TextField';
import { Icon } from '../../shared/Icon';
import { Card } from '../../shared/layout/Card';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';

function PersonCard({ person }: { person: PersonSummary }) {
  const { id, name, contactName, email, isSuspended } = person;
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card onPress={() => router.navigate(`/staff/person/${id}`)}>
      <View className="flex-row items-center gap-3">
        {!isNarrowScreen && <Avatar name={name} />}
        <RowLabel
          title={name}
          titleVariant="subheading"
          description={contactName === null ? `Chef · ${email}` : `Client · ${contactName}\n${email}`}
        />
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </View>
      {isSuspended && (
        <View className="flex-row">
          <Badge label="Suspended" tone="danger" icon={Ban} />
        </View>
      )}
    </Card>
  );
}

export function PeopleScreen() {
  const [searchText, setSearchText] = useState('');
  const people = usePeopleSearch(searchText);
  const emptyState =
    searchText === '' ? (
      <EmptyState
        icon={UserSearch}
        tone="neutral"
        title="Nobody yet"
        description="Chefs and clients appear here once they’ve set up."
      />
    ) : (
      <EmptyState
        icon={UserSearch}
        tone="neutral"
        title="Nobody matches that"
        description="Try the start of a name, an email address or a phone number."
      >
        <Button label="Clear search" variant="secondary" onPress={() => setSearchText('')} />
      </EmptyState>
    );
  return (
    <Screen
      header={
        <ScreenHeader title="People" subtitle="Chefs and clients">
          <TextField
            label="Search people"
            isLabelHidden
            icon={Search}
            placeholder="Name, email or phone"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={searchText}
            onChangeText={setSearchText}
          />
        </ScreenHeader>
      }
    >
      <LiveList
        list={people}
        skeleton="rows"
        renderItem={(person) => <PersonCard person={person} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
