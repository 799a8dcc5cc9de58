import { colord } from 'colord';
import type { Sx } from 'dripsy';
import { usePreferencesStore } from '#shared/model';
import { Frame, Icon, Touchable } from '#shared/ui';

type Props = { hex: string; label?: string; onApply: (hex: string) => void; onRemove?: () => void; sx?: Sx };

export function Swatch({ hex, label = hex, onApply, onRemove, sx }: Props) {
  const isSelected = usePreferencesStore((state) => state.color === hex);
  const removalProps = onRemove && {
    onLongPress: onRemove,
    keyBindings: { Delete: onRemove, Backspace: onRemove },
    'aria-keyshortcuts': 'Delete',
    accessibilityActions: [{ name: 'remove', label: 'Remove' }],
    onAccessibilityAction: onRemove,
  };

  return (
    <Touchable label={isSelected ? `${label}, selected` : label} onPress={() => onApply(hex)} sx={sx} {...removalProps}>
      <Frame
        variant="layout.center"
        borderColor={isSelected ? 'text' : 'line'}
        sx={{ flexGrow: 1, backgroundColor: hex }}
      >
        {isSelected && <Icon name="check" color={colord(hex).isLight() ? 'outline' : 'paper'} />}
      </Frame>
    </Touchable>
  );
}
