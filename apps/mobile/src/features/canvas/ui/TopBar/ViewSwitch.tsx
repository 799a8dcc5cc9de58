import { computeViewport, type ViewPreset } from '@halfsies/ink';
import { useOpenRoom } from '#shared/model';
import { RadioGroup } from '#shared/ui';
import { useViewportState } from '../../model/viewportStore';

const PRESET_LABELS: Record<ViewPreset, string> = { half: 'My half', both: 'Both' };

export function ViewSwitch() {
  const { zone } = useOpenRoom().room;
  const showPreset = useViewportState((state) => state.showPreset);
  const hasHalfView = useViewportState(({ stage }) => computeViewport(stage, zone, 'half').split !== null);
  const preset = useViewportState(({ viewport, choice }) => {
    if (!viewport.split) return 'both';
    return choice === 'half' ? choice : null;
  });

  if (!hasHalfView && preset === 'both') return null;
  return (
    <RadioGroup
      label="View"
      options={hasHalfView ? ['half', 'both'] : ['both']}
      getOptionLabel={(option) => PRESET_LABELS[option]}
      value={preset}
      onChange={showPreset}
    />
  );
}
