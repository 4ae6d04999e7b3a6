import { StyleSheet, View } from 'react-native';

import { DISMISS_OPTIONS_MS, SECOND_MS } from '../../constants/timing';
import { useSettingsStore } from '../../hooks/useStores';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatting';
import {
  BackHeader,
  Button,
  ChoicePills,
  Group,
  ListGroup,
  Notice,
  Screen,
  SwitchRow,
  Text,
} from '../ui';

const DISMISS_OPTIONS = DISMISS_OPTIONS_MS.map((durationMs) => ({
  value: durationMs,
  label: `${formatCount(durationMs / SECOND_MS)} s`,
}));

export function SettingsScreen() {
  const { settings, hasSaveFailed, updateSettings } = useSettingsStore((state) => state);
  return (
    <Screen
      header={<BackHeader title="Settings" />}
      footer={
        hasSaveFailed && (
          <>
            <Notice
              tone="danger"
              icon="alert-circle-outline"
              title="Settings not saved"
              message="They apply until the app restarts. Free some space on this device."
            />
            <Button label="Save again" variant="secondary" onPress={() => updateSettings({})} />
          </>
        )
      }
    >
      <Group title="Feedback">
        <ListGroup>
          <SwitchRow
            icon="volume-high-outline"
            title="Sound"
            subtitle="A different tone for each result"
            isOn={settings.sound}
            onChange={(sound) => updateSettings({ sound })}
          />
          <SwitchRow
            icon="pulse-outline"
            title="Vibration"
            isOn={settings.vibration}
            onChange={(vibration) => updateSettings({ vibration })}
          />
        </ListGroup>
      </Group>
      <Group title="Result screen">
        <ListGroup>
          <SwitchRow
            icon="person-outline"
            title="Show holder name"
            isOn={settings.showHolder}
            onChange={(showHolder) => updateSettings({ showHolder })}
          />
          <View style={styles.dismissTime}>
            <View>
              <Text variant="bodyStrong">Dismiss time</Text>
              <Text variant="caption" color="textMuted">
                Valid results. Others stay twice as long.
              </Text>
            </View>
            <ChoicePills
              label="Dismiss time"
              options={DISMISS_OPTIONS}
              value={settings.dismissMs}
              onChange={(dismissMs) => updateSettings({ dismissMs })}
            />
          </View>
        </ListGroup>
      </Group>
      <Group title="Input">
        <ListGroup>
          <SwitchRow
            icon="barcode-outline"
            title="Keyboard scanner"
            subtitle="Bluetooth, USB or built in"
            isOn={settings.keyboardScanner}
            onChange={(keyboardScanner) => updateSettings({ keyboardScanner })}
          />
        </ListGroup>
        <Text variant="caption" color="textMuted">
          Set the scanner to send Enter after each code.
        </Text>
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dismissTime: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
});
