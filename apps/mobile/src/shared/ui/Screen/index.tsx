import { ScrollView, View } from 'dripsy';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useColumnStyle } from '../useColumnStyle';

type Props = { header?: ReactNode; background?: ReactNode; children: ReactNode };

/** A centred, scrolling column under an optional header. */
export function Screen({ header, background, children }: Props) {
  const columnStyle = useColumnStyle({ hasHeader: header !== undefined });
  return (
    <View role="main" sx={{ flex: 1, backgroundColor: 'night' }}>
      {background}
      {header}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={columnStyle}>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
