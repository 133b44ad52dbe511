import { router, useLocalSearchParams } from 'expo-router';

import { SegmentedControl } from '../../shared/controls/SegmentedControl';
import { Screen } from '../../shared/layout/Screen';
import { TabHeader } from '../../shared/layout/TabHeader';
import { UnfilledList } from '../unfilled/UnfilledList';
import { InterviewQueue } from './InterviewQueue';

const SEGMENTS = [
  { value: 'waiting', label: 'To call' },
  { value: 'interviewed', label: 'Interviewed' },
  { value: 'unfilled', label: 'Unfilled' },
] as const;

export function InterviewsScreen() {
  const params = useLocalSearchParams();
  const segment = SEGMENTS.find(({ value }) => value === params.segment)?.value ?? 'waiting';
  const setSegment = (value: typeof segment) => router.setParams({ segment: value });
  return (
    <Screen
      header={
        <TabHeader title="Interviews">
          <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />
        </TabHeader>
      }
    >
      {segment === 'unfilled' ? (
        <UnfilledList onShowApplicants={() => setSegment('waiting')} />
      ) : (
        <InterviewQueue segment={segment} onChangeSegment={setSegment} />
      )}
    </Screen>
  );
}
