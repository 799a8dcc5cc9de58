import { QueryClientProvider } from '@tanstack/react-query';
import { DripsyProvider } from 'dripsy';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from '#shared/api';
import { colors, theme } from '#shared/config';
import { NoticeLayer } from '../NoticeLayer';
import './global.css';

type Props = { children: ReactNode };

export function AppProviders({ children }: Props) {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.night }}>
      <DripsyProvider theme={theme}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          {children}
          <NoticeLayer />
        </QueryClientProvider>
      </DripsyProvider>
    </GestureHandlerRootView>
  );
}
