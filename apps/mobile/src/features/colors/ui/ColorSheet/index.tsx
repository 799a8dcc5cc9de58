import { View } from 'dripsy';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { selectColor, setEyedropperActive, usePreferencesStore } from '#shared/model';
import { Button, ErrorText, Frame, Sheet, SheetColumns, TextField } from '#shared/ui';
import { CURATED_COLORS } from '../../config/palettes';
import { createColorDraft, createDraftFromHsl, createDraftFromText } from '../../model/colorDraft';
import { ColorTabs, type ColorTab } from '../ColorTabs';
import { HslSliders } from '../HslSliders';
import { RecentColors } from '../RecentColors';
import { SavedColors } from '../SavedColors';
import { SwatchGrid } from '../SwatchGrid';
import { ThemePalettes } from '../ThemePalettes';

type Props = { onClose: () => void };

/** Where the window has the space, every tab is as tall as Themes, so that the tabs stay under the finger. */
const TALL_WINDOW_HEIGHT = 700;
const THEMES_TAB_HEIGHT = 272;
const MIN_TAB_HEIGHT = 192;
const CURATED_ROW_COUNT = 4;

export function ColorSheet({ onClose }: Props) {
  const [tab, setTab] = useState<ColorTab>('Curated');
  const [draft, setDraft] = useState(() => createColorDraft(usePreferencesStore.getState().color));
  const tabHeight = useWindowDimensions().height >= TALL_WINDOW_HEIGHT ? THEMES_TAB_HEIGHT : MIN_TAB_HEIGHT;
  const isValid = draft.error === undefined;

  function applyColor(hex: string): void {
    selectColor(hex);
    onClose();
  }

  function applyDraft(): void {
    if (isValid) applyColor(draft.hex);
  }

  function startEyedropper(): void {
    setEyedropperActive(true);
    onClose();
  }

  const hexForm = (
    <>
      <View sx={{ flexDirection: 'row', gap: 4 }}>
        <Frame
          accessible
          role="img"
          aria-label={`Preview ${draft.hex}`}
          borderColor="text"
          style={{ width: 48, backgroundColor: draft.hex }}
        />
        <TextField
          label="Hex color"
          value={draft.text}
          textColor="mint"
          isInvalid={!isValid}
          autoCapitalize="characters"
          enterKeyHint="done"
          onChangeText={(text) => setDraft(createDraftFromText(draft, text))}
          onSubmitEditing={applyDraft}
        />
        <Button label="Apply" isDisabled={!isValid} onPress={applyDraft} />
      </View>
      {draft.error && <ErrorText message={draft.error} />}
    </>
  );

  const picker = (
    <>
      <ColorTabs value={tab} onChange={setTab} />
      <View sx={{ minHeight: tabHeight, justifyContent: 'space-evenly' }}>
        {tab === 'Curated' && (
          <SwatchGrid
            colors={CURATED_COLORS}
            columnCount={5}
            rowHeight={tabHeight / CURATED_ROW_COUNT}
            onApply={applyColor}
          />
        )}
        {tab === 'Themes' && <ThemePalettes onApply={applyColor} />}
        {tab === 'Wheel' && <HslSliders hsl={draft.hsl} onChange={(hsl) => setDraft(createDraftFromHsl(hsl))} />}
      </View>
    </>
  );

  return (
    <Sheet title="Color" footer={hexForm} onClose={onClose}>
      <SheetColumns leading={picker}>
        <RecentColors onApply={applyColor} onStartEyedropper={startEyedropper} />
        <SavedColors colorToSave={isValid ? draft.hex : null} onApply={applyColor} />
      </SheetColumns>
    </Sheet>
  );
}
