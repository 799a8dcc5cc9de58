import { STABILIZER_LEVELS } from '@halfsies/ink';
import { Text, View } from 'dripsy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { GRID_LABELS, GRID_SPACINGS, GRID_TYPES, STABILIZER_LABELS } from '#shared/config';
import { updatePreferences, useDeviceStore, usePreferencesStore } from '#shared/model';
import { Icon, RadioGroup, Screen, TitleBar, Touchable, type RadioGroupProps } from '#shared/ui';
import { DisplayNameField } from '../DisplayNameField';

type Props = { footer: ReactNode };

function Setting<Value extends string | number>(props: RadioGroupProps<Value>) {
  return (
    <View sx={{ gap: 4 }}>
      <Text variant="small">{props.label}</Text>
      <RadioGroup {...props} />
    </View>
  );
}

export function SettingsScreen({ footer }: Props) {
  const preferences = usePreferencesStore();
  const isCrashReportingEnabled = useDeviceStore((state) => state.isCrashReportingEnabled);

  return (
    <Screen header={<TitleBar title="Settings" />}>
      <View sx={{ flexGrow: 1, gap: 24, paddingBottom: 'lg' }}>
        <DisplayNameField />
        <Setting
          label="Default stabilizer"
          options={STABILIZER_LEVELS}
          getOptionLabel={(level) => STABILIZER_LABELS[level]}
          value={preferences.stabilizer}
          onChange={(stabilizer) => updatePreferences({ stabilizer })}
        />
        <Setting
          label="Default grid"
          options={GRID_TYPES}
          getOptionLabel={(type) => GRID_LABELS[type]}
          value={preferences.gridType}
          onChange={(gridType) => updatePreferences({ gridType })}
        />
        <Setting
          label="Grid spacing"
          options={GRID_SPACINGS}
          getOptionLabel={(spacing) => `${spacing} px`}
          value={preferences.gridSpacing}
          onChange={(gridSpacing) => updatePreferences({ gridSpacing })}
        />
        <Setting
          label="Crash reports"
          options={['Off', 'On']}
          getOptionLabel={(option) => option}
          value={isCrashReportingEnabled ? 'On' : 'Off'}
          onChange={(option) => useDeviceStore.setState({ isCrashReportingEnabled: option === 'On' })}
        />
        <Touchable
          label="Privacy"
          role="link"
          onPress={() => router.push('/privacy')}
          sx={{
            flexDirection: 'row',
            alignItems: 'center',
            borderTopWidth: 2,
            borderBottomWidth: 2,
            borderColor: 'raised',
            paddingY: 12,
          }}
        >
          <Text variant="small" sx={{ flex: 1, color: 'text' }}>
            Privacy
          </Text>
          <Icon name="chevronRight" />
        </Touchable>
      </View>
      {footer}
    </Screen>
  );
}
