import { View } from 'dripsy';
import { CompactText, Touchable } from '#shared/ui';

const COLOR_TABS = ['Curated', 'Themes', 'Wheel'] as const;
export type ColorTab = (typeof COLOR_TABS)[number];

type Props = { value: ColorTab; onChange: (tab: ColorTab) => void };

export function ColorTabs({ value, onChange }: Props) {
  return (
    <View role="tablist" sx={{ flexDirection: 'row' }}>
      {COLOR_TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          label={tab}
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          sx={{
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            borderBottomWidth: 2,
            borderColor: tab === value ? 'brightRose' : 'line',
          }}
        >
          <CompactText variant={tab === value ? 'smallBold' : 'small'}>{tab}</CompactText>
        </Touchable>
      ))}
    </View>
  );
}
