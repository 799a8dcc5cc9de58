import { colord } from 'colord';
import { View } from 'dripsy';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { CompactText, Slider } from '#shared/ui';
import type { Hsl } from '../../model/colorDraft';

type Props = { hsl: Hsl; onChange: (hsl: Hsl) => void };

const CHANNELS = [
  { key: 'h', label: 'Hue', max: 360 },
  { key: 's', label: 'Saturation', max: 100 },
  { key: 'l', label: 'Lightness', max: 100 },
] as const;

/** HSL is linear in RGB between these offsets. */
const STOP_OFFSETS = [0, 1, 2, 3, 4, 5, 6].map((index) => index / 6);

function GradientTrack({ channel, hsl }: { channel: (typeof CHANNELS)[number]; hsl: Hsl }) {
  // The hue track stays vivid, so that it is readable for grey too.
  const base = channel.key === 'h' ? { h: 0, s: 100, l: 50 } : hsl;
  return (
    <Svg width="100%" height={14}>
      <Defs>
        <LinearGradient id={channel.label}>
          {STOP_OFFSETS.map((offset) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={colord({ ...base, [channel.key]: offset * channel.max }).toHex()}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${channel.label})`} />
    </Svg>
  );
}

export function HslSliders({ hsl, onChange }: Props) {
  return CHANNELS.map((channel) => (
    <View key={channel.key} variant="layout.row" sx={{ gap: 8 }}>
      <CompactText aria-hidden variant="smallBold" sx={{ minWidth: 16 }}>
        {channel.key.toUpperCase()}
      </CompactText>
      <Slider
        label={channel.label}
        min={0}
        max={channel.max}
        value={hsl[channel.key]}
        onChange={(value) => onChange({ ...hsl, [channel.key]: value })}
        track={<GradientTrack channel={channel} hsl={hsl} />}
      />
      <CompactText aria-hidden variant="smallBold" sx={{ minWidth: 36, textAlign: 'right' }}>
        {hsl[channel.key]}
      </CompactText>
    </View>
  ));
}
