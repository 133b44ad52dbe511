import UserX from 'lucide-react-native/icons/user-x';

import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { navigateBack, ScreenHeader } from '../layout/ScreenHeader';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState } from './EmptyState';

/** The whole screen for a route whose document only an account deletion removes. */
export function DeletedAccountScreen({ title, description }: { title: string; description: string }) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        <EmptyState
          icon={UserX}
          tone="neutral"
          title="This account has been deleted"
          description={description}
        >
          <Button label="Go back" variant="secondary" onPress={navigateBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
