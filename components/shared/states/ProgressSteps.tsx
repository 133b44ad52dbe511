import { clsx } from 'clsx';
import { View } from 'react-native';

interface ProgressStepsProps {
  label: string;
  completedCount: number;
  totalCount: number;
  tone?: 'success' | 'brand';
}

export function ProgressSteps({ label, completedCount, totalCount, tone = 'success' }: ProgressStepsProps) {
  const completedClass = tone === 'success' ? 'bg-successText' : 'bg-brandFill';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      className="flex-row gap-1"
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-1.5 flex-1 rounded-full',
            index < completedCount ? completedClass : 'bg-skeleton',
          )}
        />
      ))}
    </View>
  );
}
