import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { formatDate } from '../../../domain/core/text/format-dates';
import { rateShiftContract, type RatingRequest } from '../../../domain/shifts/contracts';
import type { Shift } from '../../../domain/shifts/shift';
import { useRateShifts } from '../../../hooks/shifts/use-rate-shifts';
import { AppText } from '../../shared/AppText';
import { Avatar } from '../../shared/Avatar';
import { Button } from '../../shared/controls/Button';
import { RowLabel } from '../../shared/controls/RowLabel';
import { TextField } from '../../shared/forms/TextField';
import { Divider } from '../../shared/layout/Divider';
import { Sheet } from '../../shared/overlays/Sheet';
import { ErrorNotice } from '../../shared/states/Notice';
import { StarInput } from './StarInput';
import { formatTimesheetSubject } from './TimesheetRow';

const EMPTY_DRAFT = { performance: 0, punctuality: 0, comment: '' };

interface RatingFieldsProps {
  /** Set where the sheet rates several shifts. Each then shows its comment field once it has a score. */
  subject: string | undefined;
  draft: RatingRequest;
  hasErrors: boolean;
  onChange: (draft: RatingRequest) => void;
}

function RatingFields({ subject, draft, hasErrors, onChange }: RatingFieldsProps) {
  const error = hasErrors ? rateShiftContract.schema.safeParse(draft).error : undefined;
  const fieldErrors = error && z.flattenError(error).fieldErrors;
  return (
    <>
      <StarInput
        label="Performance"
        subject={subject}
        value={draft.performance}
        error={fieldErrors?.performance?.[0]}
        onChange={(performance) => onChange({ ...draft, performance })}
      />
      <StarInput
        label="Punctuality"
        subject={subject}
        value={draft.punctuality}
        error={fieldErrors?.punctuality?.[0]}
        onChange={(punctuality) => onChange({ ...draft, punctuality })}
      />
      {(subject === undefined || draft.performance + draft.punctuality > 0) && (
        <TextField
          label="Comment (optional)"
          placeholder="What were they like on the pass?"
          multiline
          value={draft.comment}
          error={fieldErrors?.comment?.[0]}
          onChangeText={(comment) => onChange({ ...draft, comment })}
        />
      )}
    </>
  );
}

interface RatingSheetProps {
  shifts: Shift[];
  /** Shown above the ratings, such as the result of the approval that opened the sheet. */
  header?: ReactNode;
  onClose: () => void;
}

/** Rates any of `shifts`. Those without a score stay unrated. */
export function RatingSheet({ shifts, header, onClose }: RatingSheetProps) {
  const { mutate, isPending, errorMessage, ratedShiftIds } = useRateShifts();
  const [draftsById, setDraftsById] = useState<Record<string, RatingRequest>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const singleShift = shifts.length === 1 ? shifts[0] : undefined;
  const unratedShifts = shifts.filter(({ id }) => !ratedShiftIds.includes(id));
  const drafts = unratedShifts.flatMap(({ id }) => draftsById[id] ?? []);
  const isValid = drafts.every((draft) => rateShiftContract.schema.safeParse(draft).success);

  function submitRatings() {
    setIsSubmitted(true);
    if (isValid) mutate(drafts, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={singleShift ? `Rate ${singleShift.chefName}` : 'Rate your chefs'}
      onClose={onClose}
      hasChanges={drafts.length > 0}
      footer={
        <>
          <ErrorNotice
            message={
              isSubmitted && !isValid && !singleShift ? 'Finish the ratings marked above.' : errorMessage
            }
          />
          {drafts.length === 0 ? (
            <Button
              label={unratedShifts.length > 0 ? 'Skip for now' : 'Done'}
              variant="secondary"
              onPress={onClose}
            />
          ) : (
            <Button
              label={drafts.length === 1 ? 'Send rating' : `Send ${drafts.length} ratings`}
              offlineLabel="Reconnect to rate"
              isLoading={isPending}
              onPress={submitRatings}
            />
          )}
        </>
      }
    >
      {header}
      <AppText color="textSecondary">
        You can rate a shift once. The chef sees your rating, and other venues see it without your name.
      </AppText>
      {unratedShifts.map((shift) => (
        <Fragment key={shift.id}>
          {!singleShift && (
            <>
              <Divider />
              <View className="flex-row items-center gap-3">
                <Avatar name={shift.chefName} />
                <RowLabel
                  title={shift.chefName}
                  titleVariant="subheading"
                  description={`${formatDate(shift.date)} · ${shift.venueName}`}
                />
              </View>
            </>
          )}
          <RatingFields
            subject={singleShift ? undefined : formatTimesheetSubject(shift)}
            draft={draftsById[shift.id] ?? { ...EMPTY_DRAFT, shiftId: shift.id }}
            hasErrors={isSubmitted && shift.id in draftsById}
            onChange={(draft) => setDraftsById((current) => ({ ...current, [shift.id]: draft }))}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}
