import { View } from 'dripsy';
import { useOpenRoom } from '#shared/model';
import { Bar, CompactText, Icon, IconButton, Tile } from '#shared/ui';
import { useOpenSheet } from '../../model/sheets';
import { useHasWideBars } from '../../model/useHasWideBars';
import { useRoomSharing } from '../../model/useRoomSharing';
import { EditButtons } from './EditButtons';
import { ViewSwitch } from './ViewSwitch';

const WIDE_CODE_WIDTH = 284;

export function TopBar() {
  const { code, status } = useOpenRoom().room;
  const openSheet = useOpenSheet();
  const { copyCode, shareLink } = useRoomSharing();
  const isWide = useHasWideBars();

  return (
    <Bar edge="top">
      <View variant="layout.row">
        <IconButton label="Leave" icon="logout" onPress={() => openSheet('Leave')} />
        <Tile
          label={`Copy code: ${code}`}
          onPress={copyCode}
          sx={isWide ? { width: WIDE_CODE_WIDTH, flexShrink: 1 } : { flex: 1 }}
          contentSx={{ flexDirection: 'row' }}
        >
          <CompactText variant="smallBold" numberOfLines={3} sx={{ flex: 1, color: 'mint', lineHeight: 18 }}>
            {code}
          </CompactText>
          <Icon name="copy" />
        </Tile>
        {status !== 'closed' && <IconButton label="Share link" icon="upload" onPress={shareLink} />}
        {isWide && (
          <View variant="layout.row" sx={{ marginLeft: 'auto' }}>
            <ViewSwitch />
            <EditButtons />
          </View>
        )}
        <IconButton label="Export" icon="download" onPress={() => openSheet('Export')} />
      </View>
      {!isWide && (
        <View variant="layout.row" sx={{ marginTop: 'xs' }}>
          <EditButtons />
          <View sx={{ marginLeft: 'auto' }}>
            <ViewSwitch />
          </View>
        </View>
      )}
    </Bar>
  );
}
