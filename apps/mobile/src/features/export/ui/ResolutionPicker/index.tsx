import { CANVAS_HEIGHT, CANVAS_WIDTH } from '@halfsies/shared';
import { View } from 'dripsy';
import { CompactText, Icon, Tile } from '#shared/ui';
import { RESOLUTIONS, type Resolution } from '../../config/resolutions';

type Props = { value: Resolution; onChange: (resolution: Resolution) => void };

export function ResolutionPicker({ value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label="Resolution" sx={{ flexDirection: 'row', gap: 4 }}>
      {RESOLUTIONS.map((resolution) => (
        <Tile
          key={resolution.label}
          label={resolution.label}
          isSelected={resolution === value}
          onPress={() => onChange(resolution)}
          sx={{ flex: 1, minHeight: 60 }}
        >
          <View variant="layout.row" sx={{ minHeight: 24 }}>
            {resolution === value && <Icon name="check" />}
            <CompactText variant="smallBold">{resolution.label}</CompactText>
          </View>
          <CompactText variant="caption">{`${CANVAS_WIDTH * resolution.scale} × ${CANVAS_HEIGHT * resolution.scale}`}</CompactText>
        </Tile>
      ))}
    </View>
  );
}
