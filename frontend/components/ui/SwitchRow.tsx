import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { colors, radii, sizes, spacing, type IconName } from '../../theme';
import { IconTile } from './IconTile';
import { TouchableRow } from './Row';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so the target is large and a screen reader finds one control. */
export function SwitchRow({ icon, title, subtitle, isOn, onChange }: SwitchRowProps) {
  const hasLargeText = useHasLargeText();
  return (
    <TouchableRow
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      title={title}
      subtitle={subtitle}
      leading={!hasLargeText && <IconTile icon={icon} />}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: sizes.switchTrack,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.controlStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
});
