import Lock from 'lucide-react-native/icons/lock';
import type { Control } from 'react-hook-form';

import type { DocumentPhotoInput } from '../../../domain/chefs/contracts';
import { Notice } from '../../shared/states/Notice';
import { PhotoField } from './PhotoField';

export const RIGHT_TO_WORK_GUIDANCE =
  'Add the photo page of your British or Irish passport, or a screenshot of your Home Office share code.';

export function RightToWorkFields(props: {
  control: Control<DocumentPhotoInput>;
  currentDocumentId?: string;
}) {
  return (
    <>
      <PhotoField {...props} kind="right_to_work" />
      <Notice
        tone="neutral"
        icon={Lock}
        title="Kept private"
        description="Only you and our recruitment team can see it. Venues never do."
      />
    </>
  );
}
