import { MAX_SAVED_COLORS } from '@halfsies/shared';
import { Text, View } from 'dripsy';
import { Icon, RequestFailure, Spinner, Tile } from '#shared/ui';
import { useSavedColorChange, useSavedColors } from '../../api/useSavedColors';
import { Swatch } from '../Swatch';

type Props = { colorToSave: string | null; onApply: (hex: string) => void };

export function SavedColors({ colorToSave, onApply }: Props) {
  const { data: savedColors, error, isPending, refetch } = useSavedColors();
  const change = useSavedColorChange();

  return (
    <View sx={{ gap: 2 }}>
      <View variant="layout.row" sx={{ flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 }}>
        <Text variant="caption" sx={{ flexShrink: 1 }}>
          {savedColors?.length ? 'Saved colors · hold to remove' : 'Saved colors'}
        </Text>
        {savedColors && <Text variant="caption">{`${savedColors.length} / ${MAX_SAVED_COLORS}`}</Text>}
      </View>
      {change.isError ? (
        <RequestFailure error={change.error} onRetry={() => change.mutate(change.variables)} />
      ) : (
        <RequestFailure error={error} onRetry={() => void refetch()} />
      )}
      <View variant="layout.row" sx={{ flexWrap: 'wrap', gap: 4 }}>
        <Tile
          label="Save color"
          disabled={colorToSave === null}
          onPress={() => colorToSave && change.mutate({ action: 'save', hex: colorToSave })}
        >
          <Icon name="plus" color={colorToSave === null ? 'disabled' : 'text'} />
        </Tile>
        {isPending && <Spinner />}
        {savedColors?.map(({ hex }) => (
          <Swatch
            key={hex}
            hex={hex}
            label={`Saved ${hex}`}
            onApply={onApply}
            onRemove={() => change.mutate({ action: 'remove', hex })}
          />
        ))}
      </View>
    </View>
  );
}
