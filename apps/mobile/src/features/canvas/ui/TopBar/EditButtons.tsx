import { GRID_LABELS, GRID_TYPES } from '#shared/config';
import { updatePreferences, useOpenRoom, usePreferencesStore, useRoomSessionState } from '#shared/model';
import { IconButton } from '#shared/ui';
import { getNextOption } from '../../lib/getNextOption';

export function EditButtons() {
  const { session, room } = useOpenRoom();
  const canUndo = useRoomSessionState((state) => state.canUndo);
  const canRedo = useRoomSessionState((state) => state.canRedo);
  const gridType = usePreferencesStore((state) => state.gridType);

  return (
    <>
      {room.status !== 'closed' && (
        <>
          <IconButton label="Undo" icon="undo" isDisabled={!canUndo} onPress={() => session.undo()} />
          <IconButton label="Redo" icon="redo" isDisabled={!canRedo} onPress={() => session.redo()} />
        </>
      )}
      <IconButton
        label={`Grid: ${GRID_LABELS[gridType]}`}
        icon="grid"
        color={gridType === 'none' ? 'text' : 'brightRose'}
        onPress={() => updatePreferences({ gridType: getNextOption(GRID_TYPES, gridType) })}
      />
    </>
  );
}
