import { CANVAS_HEIGHT, CANVAS_WIDTH, ERROR_MESSAGES } from '@halfsies/shared';
import { Image, Text, View } from 'dripsy';
import { Redirect, router } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { useSessionStore } from '#shared/model';
import { Button, ErrorText, Frame, Screen, Touchable, Wordmark } from '#shared/ui';
import { useSignIn } from '../../api/useSignIn';
import heroImage from './hero.png';
import { StarField } from './StarField';

const MAX_HERO_HEIGHT = 196;
const HERO_WINDOW_FRACTION = 0.28;

/** In a shorter window the picture would push the button off the screen. */
const MIN_WINDOW_HEIGHT_FOR_HERO = 520;

/** Opaque, because a star between the letters reads as an accent or a full stop. */
const TEXT_OVER_STARS_SX = { backgroundColor: 'night', textAlign: 'center' } as const;

export function SignInScreen() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const { startSignIn, isPending, hasFailed } = useSignIn();
  const windowHeight = useWindowDimensions().height;
  const heroHeight = Math.min(MAX_HERO_HEIGHT, windowHeight * HERO_WINDOW_FRACTION);
  if (isSignedIn) return <Redirect href="/" />;

  return (
    <Screen background={<StarField />}>
      <View variant="layout.center" sx={{ flexGrow: 1, gap: 12, paddingBottom: 'md' }}>
        {windowHeight >= MIN_WINDOW_HEIGHT_FOR_HERO && (
          <Frame aria-hidden borderColor="brightViolet" borderWidth={3}>
            <Image source={heroImage} sx={{ height: heroHeight, width: (heroHeight * CANVAS_WIDTH) / CANVAS_HEIGHT }} />
          </Frame>
        )}
        <Wordmark variant="hero" />
        <Text sx={{ ...TEXT_OVER_STARS_SX, color: 'muted' }}>One canvas. Half each.</Text>
      </View>
      <View sx={{ alignItems: 'center', gap: 12 }}>
        {hasFailed && <ErrorText message={ERROR_MESSAGES.sign_in_failed} sx={TEXT_OVER_STARS_SX} />}
        <Button
          label="Continue with Google"
          icon="google"
          tone="light"
          isBusy={isPending}
          onPress={startSignIn}
          sx={{ alignSelf: 'stretch' }}
        />
        <Text variant="caption" sx={TEXT_OVER_STARS_SX}>
          We keep your display name, an ID and your drawings. Free, no ads.
        </Text>
      </View>
      <Touchable
        label="Privacy"
        role="link"
        onPress={() => router.push('/privacy')}
        sx={{ alignSelf: 'center', justifyContent: 'center' }}
      >
        <Text variant="caption" sx={{ textDecorationLine: 'underline' }}>
          Privacy
        </Text>
      </Touchable>
    </Screen>
  );
}
