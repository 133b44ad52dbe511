import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import { Button } from '../../shared/controls/Button';
import { EmptyState } from '../../shared/states/EmptyState';

export function NoTimesheets(texts: { title: string; description: string }) {
  return (
    <EmptyState icon={ClipboardCheck} {...texts}>
      <Button
        label="See your bookings"
        variant="secondary"
        onPress={() => router.navigate('/client/bookings')}
      />
    </EmptyState>
  );
}
