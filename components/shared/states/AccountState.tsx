import UserX from 'lucide-react-native/icons/user-x';

import type { LiveData } from '../../../hooks/core/use-live-data';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { navigateBack, ScreenHeader } from '../layout/ScreenHeader';
import { ScrollContent } from '../layout/ScrollContent';
import { DocumentState } from './DocumentState';
import { EmptyState } from './EmptyState';

/** `DocumentState` for a user's own document, which is missing only once their account has been deleted. */
export function AccountState({ title, live }: { title: string; live: LiveData<unknown> }) {
  if (live.data !== null) return <DocumentState title={title} live={live} skeleton="profile" />;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        <EmptyState
          icon={UserX}
          tone="neutral"
          title="This account has been deleted"
          description="They asked to leave Hotpass, so their details have been removed."
        >
          <Button label="Go back" variant="secondary" onPress={navigateBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
