import type { LucideIcon } from 'lucide-react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentType, ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { useDocumentPhoto } from '../../hooks/chefs/use-document-photo';
import { useColors } from '../../lib/theme';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/controls/Button';
import { Icon } from '../shared/Icon';

export interface PhotoProps {
  jpegBase64: string;
  /** The accessibility label. */
  label: string;
}

export function PhotoFrame({ children }: { children: ReactNode }) {
  return (
    <View className="aspect-[4/3] w-full items-center justify-center gap-2 overflow-hidden rounded-input border border-border bg-surfaceSunken">
      {children}
    </View>
  );
}

/** Shows the whole photo inside its parent's bounds. */
export function PhotoImage({ jpegBase64, label }: PhotoProps) {
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
      resizeMode="contain"
      // Without this prop Android decodes at the view's size, which blurs the photo when it is zoomed.
      resizeMethod="scale"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function PhotoPreview(photo: PhotoProps) {
  return (
    <PhotoFrame>
      <PhotoImage {...photo} />
    </PhotoFrame>
  );
}

export function PhotoMessage({
  icon,
  text,
  children,
}: {
  icon: LucideIcon;
  text: string;
  children?: ReactNode;
}) {
  return (
    <PhotoFrame>
      <Icon icon={icon} size={40} color="textMuted" />
      <AppText variant="caption" color="textSecondary" className="max-w-[256px] px-6 text-center">
        {text}
      </AppText>
      {children}
    </PhotoFrame>
  );
}

interface DocumentPhotoProps {
  documentId: string;
  label: string;
  Viewer?: ComponentType<PhotoProps>;
}

/** Loads a stored document's photo and shows it in `Viewer`. */
export function DocumentPhoto({ documentId, label, Viewer = PhotoPreview }: DocumentPhotoProps) {
  const colors = useColors();
  const { data, isPaused, isError, refetch } = useDocumentPhoto(documentId);
  if (data !== undefined) return <Viewer key={documentId} jpegBase64={data} label={label} />;
  if (isPaused) {
    return (
      <PhotoMessage icon={WifiOff} text="Documents aren’t kept on your phone. Reconnect to see this one." />
    );
  }
  if (isError) {
    return (
      <PhotoMessage icon={ImageOff} text="We couldn’t load the photo.">
        <Button label="Retry" variant="secondary" isCompact onPress={() => void refetch()} />
      </PhotoMessage>
    );
  }
  return (
    <PhotoFrame>
      <ActivityIndicator aria-label="Loading" color={colors.brandText} />
    </PhotoFrame>
  );
}
