import type { ColorName } from '#shared/config';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

type Props = { label: string; icon: IconName; onPress: () => void; color?: ColorName; isDisabled?: boolean };

export function IconButton({ label, icon, onPress, color, isDisabled }: Props) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      sx={{ alignItems: 'center', justifyContent: 'center' }}
    >
      <Icon name={icon} color={isDisabled ? 'disabled' : color} />
    </Touchable>
  );
}
