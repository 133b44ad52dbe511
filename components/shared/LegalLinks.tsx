import { openURL } from 'expo-linking';
import { View } from 'react-native';

import { useGateways } from '../../lib/gateways/context';
import { showToast } from '../../stores/toast-store';
import { AppText } from './AppText';
import { SpringPressable } from './controls/SpringPressable';

function WebLink({ label, url }: { label: string; url: string }) {
  const openLink = () => void openURL(url).catch(() => showToast(`Open ${url} in your browser`, 'danger'));
  return (
    <SpringPressable role="link" className="min-h-11 justify-center px-3" onPress={openLink}>
      <AppText variant="captionStrong" color="brandText">
        {label}
      </AppText>
    </SpringPressable>
  );
}

export function LegalLinks() {
  const { legalUrls } = useGateways();
  return (
    <View className="flex-row flex-wrap justify-center">
      <WebLink label="Terms of use" url={legalUrls.terms} />
      <WebLink label="Privacy policy" url={legalUrls.privacyPolicy} />
    </View>
  );
}
