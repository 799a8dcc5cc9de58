import { View } from 'dripsy';
import { CompactText } from '../CompactText';
import { Tile } from '../Tile';

export type RadioGroupProps<Value> = {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
};

export function RadioGroup<Value extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} sx={{ flexDirection: 'row', flexWrap: 'wrap' }}>
      {options.map((option) => (
        <Tile
          key={option}
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          sx={{ flexGrow: 1, minWidth: 60 }}
        >
          <CompactText variant={option === value ? 'smallBold' : 'small'}>{getOptionLabel(option)}</CompactText>
        </Tile>
      ))}
    </View>
  );
}
