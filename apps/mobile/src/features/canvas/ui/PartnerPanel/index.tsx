import { Text } from 'dripsy';
import { useRoomSessionState } from '#shared/model';
import { findVacantZone } from '../../lib/findVacantZone';
import { useViewportState } from '../../model/viewportStore';
import { PartnerButton } from '../PartnerButton';
import { PartnerStatus } from '../PartnerStatus';
import { StageBox } from '../StageBox';

/** The partner's name and status next to the overview. */
export function PartnerPanel() {
  const area = useViewportState((state) => state.viewport.split?.statusArea);
  const isVacant = useRoomSessionState(findVacantZone) !== undefined;
  if (!area) return null;
  return (
    <StageBox rect={area} style={{ alignItems: 'flex-start', justifyContent: 'center', gap: 4, paddingLeft: 4 }}>
      {isVacant ? (
        <Text variant="caption" allowFontScaling={false} sx={{ lineHeight: 16 }}>
          The right half is waiting for someone.
        </Text>
      ) : (
        <PartnerButton />
      )}
      <PartnerStatus />
    </StageBox>
  );
}
