import { Text, View } from 'dripsy';
import type { ColorName } from '#shared/config';
import { useNoticeStore, type NoticeTone } from '#shared/model';
import { Frame } from '../Frame';
import { useAnnouncement } from '../useAnnouncement';

type Props = { showsErrorsOnly?: boolean };

const BORDER_COLORS: Record<NoticeTone, ColorName> = { info: 'mint', hint: 'amber', error: 'red' };

/** Floats above every screen, clear of the toolbar, and lets touches through. */
export function NoticeLayer({ showsErrorsOnly = false }: Props) {
  const notice = useNoticeStore((state) => (showsErrorsOnly && state.notice?.tone !== 'error' ? null : state.notice));
  useAnnouncement(notice?.message);
  return (
    <View
      role="status"
      variant="layout.column"
      sx={{ position: 'absolute', bottom: '26%', alignItems: 'center', paddingX: 'md', pointerEvents: 'none' }}
    >
      {notice && (
        <Frame
          borderColor={BORDER_COLORS[notice.tone]}
          sx={{ backgroundColor: 'raised', paddingX: 'md', paddingY: 'sm' }}
        >
          <Text variant="small" sx={{ color: 'text', textAlign: 'center' }}>
            {notice.message}
          </Text>
        </Frame>
      )}
    </View>
  );
}
