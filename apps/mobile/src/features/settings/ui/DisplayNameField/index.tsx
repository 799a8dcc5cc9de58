import { MAX_DISPLAY_NAME_LENGTH, renameRequestSchema } from '@halfsies/shared';
import { Text, View } from 'dripsy';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSessionStore } from '#shared/model';
import { Button, ErrorText, RequestFailure, TextField } from '#shared/ui';
import { useRename } from '../../api/useRename';

export function DisplayNameField() {
  const savedName = useSessionStore((state) => state.session?.user.displayName ?? '');
  const [editedName, setEditedName] = useState<string | null>(null);
  const rename = useRename();
  const name = editedName ?? savedName;
  const validationMessage = renameRequestSchema.safeParse({ displayName: name }).error?.issues[0]?.message;
  const canSave = name !== savedName && !validationMessage;

  function saveName(): void {
    if (canSave) rename.mutate(name, { onSuccess: () => setEditedName(null) });
  }

  // The other settings save as they change, so leaving the screen keeps a typed name too.
  const saveOnUnmount = useEffectEvent(saveName);
  useEffect(() => () => saveOnUnmount(), []);

  return (
    <View sx={{ gap: 4 }}>
      {/* The error appears while typing, so it is above the field, where the keyboard cannot cover it. */}
      <View variant="layout.row" sx={{ flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 }}>
        <Text variant="small">Display name</Text>
        {validationMessage && <ErrorText message={validationMessage} />}
      </View>
      <View variant="layout.row" sx={{ gap: 4 }}>
        <TextField
          label="Display name"
          value={name}
          isInvalid={validationMessage !== undefined}
          autoCapitalize="words"
          enterKeyHint="done"
          onChangeText={setEditedName}
          onSubmitEditing={saveName}
        />
        {canSave && <Button label="Save" tone="secondary" isBusy={rename.isPending} onPress={saveName} />}
      </View>
      {Array.from(name.trim()).length > MAX_DISPLAY_NAME_LENGTH && (
        <Text variant="caption">{`Only the first ${MAX_DISPLAY_NAME_LENGTH} characters are kept`}</Text>
      )}
      <RequestFailure error={rename.error} onRetry={saveName} />
    </View>
  );
}
