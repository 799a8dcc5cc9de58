import { Text, View } from 'dripsy';
import { Screen, TitleBar } from '#shared/ui';
import { PRIVACY_SECTIONS } from '../../config/privacySections';

export function PrivacyScreen() {
  return (
    <Screen header={<TitleBar title="Privacy" />}>
      <View sx={{ gap: 24 }}>
        {PRIVACY_SECTIONS.map(({ title, body }) => (
          <View key={title} sx={{ gap: 4 }}>
            <Text role="heading" variant="bodyBold">
              {title}
            </Text>
            <Text variant="small">{body}</Text>
          </View>
        ))}
      </View>
    </Screen>
  );
}
