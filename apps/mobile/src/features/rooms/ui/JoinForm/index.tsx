import { ERROR_MESSAGES, parseRoomCode } from '@halfsies/shared';
import { Text, View } from 'dripsy';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, ErrorText, RequestFailure, TextField } from '#shared/ui';
import { useSeatRequest } from '../../api/useSeatRequest';
import { navigateToRoomAsMember } from '../../model/roomEntry';

export function JoinForm() {
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const seatRequest = useSeatRequest();

  function changeText(value: string): void {
    setText(value);
    setIsMalformed(false);
    seatRequest.reset();
  }

  function submitCode(): void {
    // In a short window the keyboard would cover an error below the field.
    Keyboard.dismiss();
    const code = parseRoomCode(text);
    setIsMalformed(code === null);
    if (code === null) return;
    seatRequest.mutate(code, {
      onSuccess: () => {
        setText('');
        navigateToRoomAsMember(code);
      },
    });
  }

  return (
    <View sx={{ gap: 4 }}>
      <Text variant="caption">Have a code?</Text>
      <View variant="layout.row" sx={{ gap: 4 }}>
        <TextField
          label="Room code"
          placeholder="blue-owl-17"
          value={text}
          isInvalid={isMalformed}
          readOnly={seatRequest.isPending}
          autoCapitalize="none"
          spellCheck={false}
          enterKeyHint="go"
          onChangeText={changeText}
          onSubmitEditing={submitCode}
        />
        <Button
          label="Join"
          tone="secondary"
          isBusy={seatRequest.isPending}
          onPress={submitCode}
          sx={{ minWidth: '22%' }}
        />
      </View>
      {isMalformed && <ErrorText message={ERROR_MESSAGES.invalid_room_code} />}
      <RequestFailure error={seatRequest.error} onRetry={submitCode} />
    </View>
  );
}
