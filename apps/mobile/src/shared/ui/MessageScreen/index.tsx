import { Text, View } from 'dripsy';
import { navigateHome } from '#shared/lib';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Screen } from '../Screen';

type Props = { title: string; description?: string; onRetry?: () => void; onGoHome?: () => void };

/** A full-screen error, with Home and optionally Retry. */
export function MessageScreen({ title, description, onRetry, onGoHome = navigateHome }: Props) {
  return (
    <Screen>
      <View role="alert" variant="layout.center" sx={{ flexGrow: 1, gap: 12, paddingY: 'lg' }}>
        <Icon name="warningDiamond" color="amber" scale={2} />
        <Text role="heading" variant="title" sx={{ textAlign: 'center' }}>
          {title}
        </Text>
        {description && (
          <Text variant="small" sx={{ textAlign: 'center' }}>
            {description}
          </Text>
        )}
      </View>
      <View sx={{ gap: 8 }}>
        {onRetry && <Button label="Retry" onPress={onRetry} />}
        <Button label="Back to Home" tone="secondary" onPress={onGoHome} />
      </View>
    </Screen>
  );
}
