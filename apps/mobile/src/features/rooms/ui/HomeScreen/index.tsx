import { usePrefetchQuery } from '@tanstack/react-query';
import { Text, View } from 'dripsy';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, KeyboardAvoidingView } from 'react-native';
import { skiaQuery } from '#shared/api';
import { RequestFailure, SyncBanner, useColumnStyle, Wordmark } from '#shared/ui';
import { useRecentRooms } from '../../api/useRecentRooms';
import { usePendingInvite } from '../../model/usePendingInvite';
import { CreateRoomButton } from '../CreateRoomButton';
import { JoinForm } from '../JoinForm';
import { RecentRoomRow } from '../RecentRoomRow';
import { EmptyRoomList } from './EmptyRoomList';

type Props = { header: ReactNode };

/** In screen heights. Each rendered row loads its room to draw the thumbnail. */
const LIST_WINDOW_SIZE = 3;

export function HomeScreen({ header }: Props) {
  const { rooms, error, isPending, refetch } = useRecentRooms();
  const columnStyle = useColumnStyle({ hasHeader: true });
  const isFocused = useIsFocused();
  usePendingInvite();
  usePrefetchQuery(skiaQuery);

  return (
    <View role="main" sx={{ flex: 1, backgroundColor: 'night' }}>
      {header}
      {isFocused && <SyncBanner />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <FlatList
          data={rooms}
          keyExtractor={(room) => room.code}
          renderItem={({ item }) => <RecentRoomRow room={item} />}
          windowSize={LIST_WINDOW_SIZE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={columnStyle}
          ListEmptyComponent={error ? null : <EmptyRoomList isLoading={isPending} />}
          ListHeaderComponent={
            <View sx={{ gap: 16, paddingBottom: 12 }}>
              <Wordmark variant="logo" />
              <CreateRoomButton />
              <JoinForm />
              <Text role="heading" variant="bodyBold" sx={{ marginTop: 'sm' }}>
                Recent rooms
              </Text>
              <RequestFailure error={error} onRetry={() => void refetch()} />
            </View>
          }
        />
      </KeyboardAvoidingView>
    </View>
  );
}
