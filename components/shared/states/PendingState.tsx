import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';
import type { SkeletonShape } from './SkeletonShapes';

interface PendingStateProps {
  isError: boolean;
  retry: () => void;
  skeleton?: SkeletonShape;
}

/** What a screen shows while it has no data: offline, an error with Retry, or a skeleton. */
export function PendingState({ isError, retry, skeleton }: PendingStateProps) {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title="You’re offline"
        description="This isn’t saved on your phone yet. It will load when you’re back online."
      />
    );
  }
  if (!isError) return <Skeleton shape={skeleton} />;
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title="We couldn’t load this"
      description="Check your signal, then try again."
    >
      <Button label="Retry" onPress={retry} />
    </EmptyState>
  );
}
