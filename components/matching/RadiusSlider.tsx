import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '../../domain/core/limits';
import { useColors } from '../../lib/theme';
import { AppText } from '../shared/AppText';

const LABEL = 'Travel up to';

export function RadiusSlider({
  radiusKm,
  onChange,
}: {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}) {
  const colors = useColors();
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <AppText variant="label" color="textMuted">
          {LABEL}
        </AppText>
        <AppText variant="heading">{radiusKm} km</AppText>
      </View>
      <Slider
        aria-label={LABEL}
        aria-valuemin={MIN_RADIUS_KM}
        aria-valuemax={MAX_RADIUS_KM}
        aria-valuenow={radiusKm}
        aria-valuetext={`${radiusKm} km`}
        value={radiusKm}
        minimumValue={MIN_RADIUS_KM}
        maximumValue={MAX_RADIUS_KM}
        step={1}
        tapToSeek
        thumbSize={24}
        minimumTrackTintColor={colors.brandFill}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.brandFill}
        onValueChange={(value) => onChange(Math.round(value))}
        style={{ height: 44, marginBottom: -10 }}
      />
    </View>
  );
}
