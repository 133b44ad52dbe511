import { View } from 'react-native';

import type { ColorName } from '../../../lib/theme';
import { AppText } from '../AppText';

interface RowLabelProps {
  title: string;
  description?: string;
  titleColor?: ColorName;
  /** `subheading` for the main row of a card. */
  titleVariant?: 'button' | 'subheading';
}

/** The title and description that fill the free width of a row. */
export function RowLabel({ title, description, titleColor, titleVariant = 'button' }: RowLabelProps) {
  return (
    <View className="flex-1 gap-0.5">
      <AppText variant={titleVariant} color={titleColor}>
        {title}
      </AppText>
      {Boolean(description) && (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
}
