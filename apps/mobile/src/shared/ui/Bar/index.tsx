import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useViewSx } from '../useViewSx';

type Props = { edge: 'top' | 'bottom'; children: ReactNode };

/** A panel along one edge of the screen, whose content stays clear of the system's bars. */
export function Bar({ edge, children }: Props) {
  const resolveSx = useViewSx();
  const rule = edge === 'top' ? { borderBottomWidth: 2 } : { borderTopWidth: 2 };
  return (
    <SafeAreaView
      edges={[edge, 'left', 'right']}
      style={resolveSx({ backgroundColor: 'panel', borderColor: 'outline', paddingX: 'sm', paddingY: 'xs', ...rule })}
    >
      {children}
    </SafeAreaView>
  );
}
