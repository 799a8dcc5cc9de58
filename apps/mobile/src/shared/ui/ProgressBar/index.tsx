import { View } from 'dripsy';
import { CompactText } from '../CompactText';

type Props = { label: string; fraction: number };

export function ProgressBar({ label, fraction }: Props) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      sx={{ gap: 4 }}
    >
      <CompactText variant="caption" numberOfLines={2}>{`${label} · ${percent}%`}</CompactText>
      <View sx={{ height: 6, backgroundColor: 'line' }}>
        <View sx={{ height: 6, backgroundColor: 'mint' }} style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
