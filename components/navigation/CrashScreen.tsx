import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { View } from 'react-native';

import { useGateways } from '../../lib/gateways/context';
import { Button } from '../shared/controls/Button';
import { EmptyState } from '../shared/states/EmptyState';

/** Replaces the whole app after a render error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { errors } = useGateways();
  useEffect(() => errors.report(error, 'render'), [errors, error]);
  useEffect(() => void hideAsync(), []);
  return (
    <View className="flex-1 justify-center bg-background px-4">
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Something went wrong"
        description="Hotpass hit a problem and needs to reload."
      >
        <Button label="Reload" onPress={retry} />
      </EmptyState>
    </View>
  );
}
