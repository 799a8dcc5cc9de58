import { BRUSHES, type Brush } from '@halfsies/shared';
import { View } from 'dripsy';
import { selectBrush } from '#shared/model';
import { Sheet } from '#shared/ui';
import { BrushTile } from './BrushTile';

type Props = { onClose: () => void };

export function BrushSheet({ onClose }: Props) {
  function applyBrush(brush: Brush): void {
    selectBrush(brush);
    onClose();
  }

  return (
    <Sheet title="Brush" onClose={onClose}>
      <View role="radiogroup" aria-label="Brushes" sx={{ flexDirection: 'row', flexWrap: 'wrap', gap: 6 }}>
        {BRUSHES.map((brush) => (
          <BrushTile key={brush} brush={brush} onSelect={() => applyBrush(brush)} />
        ))}
      </View>
    </Sheet>
  );
}
