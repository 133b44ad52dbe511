import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileBadge from 'lucide-react-native/icons/file-badge';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { DOCUMENT_KIND_LABELS, type DocumentKind } from '../../../domain/chefs/chef-document';
import type { DocumentPhotoInput } from '../../../domain/chefs/contracts';
import { usePickPhoto } from '../../../hooks/chefs/use-document-photo';
import { Button } from '../../shared/controls/Button';
import { FieldError } from '../../shared/forms/Field';
import { Card } from '../../shared/layout/Card';
import { ErrorNotice, Notice } from '../../shared/states/Notice';
import { DocumentPhoto, PhotoMessage, PhotoPreview } from '../DocumentPhoto';

const SOURCE_BUTTONS = [
  { source: 'camera', label: 'Camera', accessibilityLabel: 'Take a photo with the camera', icon: Camera },
  {
    source: 'library',
    label: 'Gallery',
    accessibilityLabel: 'Choose a photo from the gallery',
    icon: Images,
  },
] as const;

const DOCUMENT_ICONS = { right_to_work: IdCard, food_hygiene: FileBadge };

function PickFailure({ pickPhotoMutation }: { pickPhotoMutation: ReturnType<typeof usePickPhoto> }) {
  if (pickPhotoMutation.isError)
    return <ErrorNotice message="We couldn’t open that photo. Please try again." />;
  if (pickPhotoMutation.data?.status === 'too_large') {
    return <ErrorNotice message="That photo is too large. Crop it to the document, or take a new one." />;
  }
  if (pickPhotoMutation.data?.status !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon={CameraOff}
      title="Camera access is off"
      description="Allow it in your phone’s settings, or choose a photo from your gallery."
    >
      <Button label="Open phone settings" variant="secondary" isCompact onPress={() => void openSettings()} />
    </Notice>
  );
}

interface PhotoFieldProps {
  control: Control<DocumentPhotoInput>;
  kind: DocumentKind;
  /** The stored document, shown until a new photo is picked. */
  currentDocumentId?: string | null;
}

/** Access to the camera is requested only when its button is pressed. */
export function PhotoField({ control, kind, currentDocumentId }: PhotoFieldProps) {
  const { field, fieldState } = useController({ control, name: 'photo' });
  const pickPhotoMutation = usePickPhoto((jpegBase64) =>
    field.onChange({ documentId: randomUUID(), jpegBase64 }),
  );
  const label = DOCUMENT_KIND_LABELS[kind];

  function renderPhoto() {
    if (field.value)
      return <PhotoPreview jpegBase64={field.value.jpegBase64} label={`${label}, new photo`} />;
    if (currentDocumentId)
      return <DocumentPhoto documentId={currentDocumentId} label={`${label}, current photo`} />;
    return (
      <PhotoMessage
        icon={DOCUMENT_ICONS[kind]}
        text="Lay it flat in good light, with all four corners showing."
      />
    );
  }

  return (
    <Card label={field.value ? 'Check that every word is readable' : 'Photo'}>
      {renderPhoto()}
      <FieldError message={fieldState.error?.message} />
      <View className="flex-row gap-2">
        {SOURCE_BUTTONS.map(({ source, ...buttonProps }) => (
          <Button
            {...buttonProps}
            key={source}
            variant="secondary"
            isCompact
            className="flex-1"
            isLoading={pickPhotoMutation.isPending && pickPhotoMutation.variables === source}
            isDisabled={pickPhotoMutation.isPending && pickPhotoMutation.variables !== source}
            onPress={() => pickPhotoMutation.mutate(source)}
          />
        ))}
      </View>
      <PickFailure pickPhotoMutation={pickPhotoMutation} />
    </Card>
  );
}
