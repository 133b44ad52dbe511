import { useEffect, type ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { AppText } from '../AppText';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollContent } from '../layout/ScrollContent';
import { ProgressSteps } from '../states/ProgressSteps';

interface StepScreenProps {
  /** The name of the whole flow. */
  title: string;
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  heading: string;
  description: string;
  /** Handles the header's back button and Android's. */
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** One step of account setup, with the flow's progress in the header. */
export function StepScreen({
  title,
  stepNumber,
  stepCount,
  heading,
  description,
  onBack,
  footer,
  children,
}: StepScreenProps) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
  const progressText = `Step ${stepNumber} of ${stepCount}`;
  return (
    <Screen
      offlineMessage="Offline. Reconnect to finish setting up."
      footer={footer}
      header={
        <ScreenHeader title={title} subtitle={progressText} onBack={onBack}>
          <ProgressSteps
            label={progressText}
            completedCount={stepNumber}
            totalCount={stepCount}
            tone="brand"
          />
        </ScreenHeader>
      }
    >
      {/* The key resets the scroll position for each step. */}
      <ScrollContent key={stepNumber}>
        <AppText variant="title" role="heading">
          {heading}
        </AppText>
        <AppText color="textSecondary" className="-mt-2 pb-1">
          {description}
        </AppText>
        {children}
      </ScrollContent>
    </Screen>
  );
}
