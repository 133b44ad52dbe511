import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { preventLineBreaks } from '../../domain/core/format-text';
import { buildMatchPreferenceValues, matchPreferencesSchema } from '../../domain/matching/contracts';
import { CLEARED_FILTERS } from '../../domain/matching/feed/filters';
import { formatJobCount } from '../../domain/matching/format-match';
import { useJobFilters } from '../../hooks/matching/use-job-filters';
import { useMatchCount } from '../../hooks/matching/use-job-search';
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

/** Edits the chef's match preferences. Saving clears the feed's filters, so that it lists every counted match. */
export function MatchPreferencesSheet({ profile, onClose }: { profile: ChefProfile; onClose: () => void }) {
  const {
    control,
    setValues,
    handleSubmit,
    formState: { errors, isDirty, isSubmitted },
  } = useSchemaForm(matchPreferencesSchema, buildMatchPreferenceValues(profile));
  const values = useWatch({ control, compute: (formValues) => formValues });
  const { preferences, postcodeErrorMessage } = useDraftPreferences(profile, values);
  const matchCount = useMatchCount(preferences);
  const updatePreferences = useUpdateMatchPreferences('inline');
  const { updateFilters } = useJobFilters();

  const savePreferences = handleSubmit((request) =>
    updatePreferences.mutate(request, {
      onSuccess() {
        updateFilters(CLEARED_FILTERS);
        onClose();
        // The Profile tab opens this sheet too.
        if (matchCount) router.navigate('/chef/jobs');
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
          <ErrorNotice message={updatePreferences.errorMessage} />
          <Button
            label={formatSaveLabel(matchCount)}
            offlineLabel="Can’t save offline"
            isLoading={updatePreferences.isPending}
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
