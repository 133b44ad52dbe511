import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { useOptionalUser } from '../../../hooks/auth/use-session';
import type { LiveData } from '../../../hooks/core/use-live-data';
import { getStartPath } from '../../../lib/routes';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState } from './EmptyState';
import { PendingState } from './PendingState';
import type { SkeletonShape } from './SkeletonShapes';

export function NotFoundState() {
  const startPath = getStartPath(useOptionalUser());
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="We couldn’t find that"
      description="It may have been removed."
    >
      <Button label="Go to home" variant="secondary" onPress={() => router.dismissTo(startPath)} />
    </EmptyState>
  );
}

interface DocumentStateProps {
  title: string;
  documentQuery: LiveData<unknown>;
  skeleton?: SkeletonShape;
}

/** The whole screen for a detail route whose document is loading, failed or missing. */
export function DocumentState({ title, documentQuery, skeleton = 'detail' }: DocumentStateProps) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContent>
        {documentQuery.data === null ? (
          <NotFoundState />
        ) : (
          <PendingState {...documentQuery} skeleton={skeleton} />
        )}
      </ScrollContent>
    </Screen>
  );
}
