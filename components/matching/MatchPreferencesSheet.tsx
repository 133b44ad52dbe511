import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { preventLineBreaks } from '../../domain/core/text/format-text';
import { buildMatchPreferenceValues, matchPreferencesSchema } from '../../domain/matching/contracts';
import { ALL_MATCHES_FILTERS } from '../../domain/matching/feed/filters';
import { formatJobCount } from '../../domain/matching/format-match';
import { useNow } from '../../hooks/core/use-now';
import { useJobCount } from '../../hooks/matching/use-job-count';
import { useJobFilters } from '../../hooks/matching/use-job-filters';
import { useDraftPreferences, useUpdateMatchPreferences } from '../../hooks/matching/use-match-preferences';
import { useSchemaForm } from '../../hooks/ui/use-schema-form';
import { Button } from '../shared/controls/Button';
import { Sheet } from '../shared/overlays/Sheet';
import { ErrorNotice } from '../shared/states/Notice';
import { MatchPreferenceFields } from './MatchPreferenceFields';

function formatSaveLabel(matchCount: number | undefined): string {
  if (matchCount === undefined) return 'Save';
  if (matchCount === 0) return 'Save – no matches yet';
  return `Save and show ${formatJobCount(matchCount, 'match', 'matches')}`;
}

/** Edits the chef's match preferences. Saving resets the feed's filters, so that it lists exactly the counted matches. */
export function MatchPreferencesSheet({ profile, onClose }: { profile: ChefProfile; onClose: () => void }) {
  const {
    control,
    setValues,
    handleSubmit,
    formState: { errors, isDirty, isSubmitted },
  } = useSchemaForm(matchPreferencesSchema, buildMatchPreferenceValues(profile));
  const values = useWatch({ control, compute: (formValues) => formValues });
  const { preferences, postcodeErrorMessage } = useDraftPreferences(profile, values);
  const now = useNow();
  const matchCount = useJobCount(
    preferences && {
      chef: { ...profile, ...preferences },
      filters: ALL_MATCHES_FILTERS,
      invitedBookingIds: [],
      now,
    },
  );
  const updatePreferencesMutation = useUpdateMatchPreferences();
  const { filters, updateFilters } = useJobFilters();

  const savePreferences = handleSubmit((request) =>
    updatePreferencesMutation.mutate(request, {
      onSuccess() {
        onClose();
        if (!matchCount) return;
        updateFilters({ ...ALL_MATCHES_FILTERS, sortKey: filters.sortKey });
        // The Profile tab also opens this sheet.
        router.navigate('/chef/jobs');
      },
    }),
  );

  return (
    <Sheet
      title={`What you’re ${preventLineBreaks('looking for')}`}
      onClose={onClose}
      hasChanges={isDirty}
      footer={
        <>
          <ErrorNotice message={updatePreferencesMutation.errorMessage} />
          <Button
            label={formatSaveLabel(matchCount)}
            offlineLabel="Can’t save offline"
            isLoading={updatePreferencesMutation.isPending}
            onPress={savePreferences}
          />
        </>
      }
    >
      <MatchPreferenceFields
        values={values}
        errors={{
          ...errors,
          postcode: { message: errors.postcode?.message ?? postcodeErrorMessage ?? undefined },
        }}
        onChange={(nextValues) => setValues(nextValues, { shouldDirty: true, shouldValidate: isSubmitted })}
      />
    </Sheet>
  );
}
