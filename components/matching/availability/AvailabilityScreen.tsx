import { useEffect } from 'react';
import { useController } from 'react-hook-form';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { getLondonDate } from '../../../domain/core/london-time';
import {
  DEFAULT_AVAILABILITY,
  listHeldIntervals,
  normalizeAvailability,
} from '../../../domain/matching/availability';
import {
  updateAvailabilitySchema,
  type AvailabilityValues,
} from '../../../domain/matching/availability-contracts';
import {
  DEFAULT_ALERT_PREFERENCE,
  QUIET_HOURS,
  type AlertPreference,
} from '../../../domain/matching/job-alert';
import { useChefProfile } from '../../../hooks/chefs/use-chef-profile';
import { useInitialData } from '../../../hooks/core/use-initial-data';
import { useNow } from '../../../hooks/core/use-now';
import { useUpdateAvailability } from '../../../hooks/matching/use-availability';
import { useIsNarrowScreen } from '../../../hooks/ui/use-is-narrow-screen';
import { useSchemaForm } from '../../../hooks/ui/use-schema-form';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { SegmentedControl } from '../../shared/controls/SegmentedControl';
import { DiscardGuard } from '../../shared/forms/DiscardGuard';
import { Card } from '../../shared/layout/Card';
import { Screen } from '../../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { DocumentState } from '../../shared/states/DocumentState';
import { ErrorNotice } from '../../shared/states/Notice';
import { CalendarCard } from './CalendarCard';
import { WeekdaysCard } from './WeekdaysCard';

const TITLE = 'When I can work';

function describeAlertPreference(preference: AlertPreference, { level }: ChefProfile): string {
  if (preference === 'urgent_only') return 'Only urgent jobs that match, at any hour.';
  const scope = preference === 'own_level' ? `${LEVEL_LABELS[level]} jobs only.` : 'Every job that matches.';
  return `${scope} From ${QUIET_HOURS.start} to ${QUIET_HOURS.end}, only urgent ones buzz your phone.`;
}

function AvailabilityForm({ profile }: { profile: ChefProfile }) {
  const now = useNow();
  const today = getLondonDate(now);
  const { control, formState, handleSubmit } = useSchemaForm<AvailabilityValues>(updateAvailabilitySchema, {
    availability: normalizeAvailability(profile.availability ?? DEFAULT_AVAILABILITY, today),
    alertPreference: profile.alertPreference ?? DEFAULT_ALERT_PREFERENCE,
  });
  const availability = useController({ control, name: 'availability' }).field;
  const alertPreference = useController({ control, name: 'alertPreference' }).field;
  const alertSegments = [
    { value: 'all_matches', label: useIsNarrowScreen() ? 'All' : 'All matches' },
    { value: 'own_level', label: 'My level' },
    { value: 'urgent_only', label: 'Urgent' },
  ] as const;
  const saveMutation = useUpdateAvailability();

  useEffect(() => {
    if (saveMutation.isSuccess) navigateBack();
  }, [saveMutation.isSuccess]);

  return (
    <Screen
      offlineMessage="Offline. Reconnect to save your days."
      header={<ScreenHeader title={TITLE} subtitle="We won’t alert you about days off" />}
      footer={
        <>
          <ErrorNotice message={saveMutation.errorMessage} />
          <Button
            label="Save"
            offlineLabel="Can’t save offline"
            isDisabled={!formState.isDirty}
            isLoading={saveMutation.isPending || saveMutation.isSuccess}
            onPress={handleSubmit((values) => saveMutation.mutate(values))}
          />
        </>
      }
    >
      <ScrollContent>
        <WeekdaysCard availability={availability.value} onChange={availability.onChange} />
        <CalendarCard
          availability={availability.value}
          bookedDates={listHeldIntervals(profile, now).map(({ date }) => date)}
          today={today}
          onChange={availability.onChange}
        />
        <Card label="Alert me about">
          <SegmentedControl
            segments={alertSegments}
            value={alertPreference.value}
            onChange={alertPreference.onChange}
          />
          <AppText variant="caption" color="textSecondary">
            {describeAlertPreference(alertPreference.value, profile)}
          </AppText>
        </Card>
        <AppText variant="caption" color="textMuted" className="px-4 text-center">
          Venues never see your days off.
        </AppText>
      </ScrollContent>
      <DiscardGuard hasChanges={formState.isDirty && !saveMutation.isSuccess} />
    </Screen>
  );
}

export function AvailabilityScreen() {
  const profile = useInitialData(useChefProfile());
  if (!profile.data) return <DocumentState title={TITLE} documentQuery={profile} skeleton="form" />;
  return <AvailabilityForm profile={profile.data} />;
}
