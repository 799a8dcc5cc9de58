import { View, type Sx } from 'dripsy';
import type { ColorName } from '#shared/config';
import { CompactText } from '../CompactText';
import { Frame } from '../Frame';
import { Icon, type IconName } from '../Icon';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';

const APPEARANCES = {
  primary: { fill: 'rose', border: 'outline', text: 'paper' },
  secondary: { fill: 'violet', border: 'outline', text: 'paper' },
  neutral: { fill: 'raised', border: 'line', text: 'text' },
  danger: { fill: 'night', border: 'red', text: 'red' },
  light: { fill: 'paper', border: 'outline', text: 'night' },
  disabled: { fill: 'raised', border: 'outline', text: 'disabled' },
} satisfies Record<string, Record<string, ColorName>>;

type Props = {
  label: string;
  onPress: () => void;
  tone?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  sx?: Sx;
};

export function Button({ label, onPress, tone = 'primary', icon, isBusy = false, isDisabled = false, sx }: Props) {
  const { fill, border, text } = APPEARANCES[isDisabled ? 'disabled' : tone];
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled || isBusy} aria-busy={isBusy} sx={sx}>
      <Frame
        variant="layout.center"
        borderColor={border}
        borderWidth={3}
        sx={{ flexGrow: 1, minHeight: 48, backgroundColor: fill, paddingX: 12, paddingY: 'xs' }}
      >
        {/* The label keeps its space while busy, so the button does not resize. */}
        <View variant="layout.row" sx={{ gap: 8, maxWidth: '100%', opacity: isBusy ? 0 : 1 }}>
          {icon && <Icon name={icon} color={text} />}
          <CompactText variant="bodyBold" numberOfLines={2} sx={{ color: text, flexShrink: 1, textAlign: 'center' }}>
            {label}
          </CompactText>
        </View>
        {isBusy && (
          <View sx={{ position: 'absolute' }}>
            <Spinner color={text} />
          </View>
        )}
      </Frame>
    </Touchable>
  );
}
