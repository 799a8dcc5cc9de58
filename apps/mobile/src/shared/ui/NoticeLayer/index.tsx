import { Text, View } from 'dripsy';
import { MAX_COMPACT_FONT_SCALE, type ColorName } from '#shared/config';
import { useNoticeStore, type NoticeTone } from '#shared/model';
import { Frame } from '../Frame';
import { useAnnouncement } from '../useAnnouncement';

type Props = { showsErrorsOnly?: boolean };

const BORDER_COLORS: Record<NoticeTone, ColorName> = { info: 'mint', hint: 'amber', error: 'red' };

/** Floats above every screen, clear of the toolbar and the offline banner, and lets touches through. */
export function NoticeLayer({ showsErrorsOnly = false }: Props) {
  const notice = useNoticeStore((state) => (showsErrorsOnly && state.notice?.tone !== 'error' ? null : state.notice));
  useAnnouncement(notice?.message);
  return (
    <View
      role="status"
      variant="layout.column"
      sx={{ position: 'absolute', bottom: '29%', alignItems: 'center', paddingX: 'md', pointerEvents: 'none' }}
    >
      {notice && (
        <Frame
          borderColor={BORDER_COLORS[notice.tone]}
          sx={{ maxWidth: '100%', backgroundColor: 'raised', paddingX: 'md', paddingY: 'sm' }}
        >
          {/* A message can start with a right-to-left name, which would otherwise set its direction. */}
          <Text
            variant="small"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            sx={{ color: 'text', textAlign: 'center', writingDirection: 'ltr' }}
          >
            {notice.message}
          </Text>
        </Frame>
      )}
    </View>
  );
}
