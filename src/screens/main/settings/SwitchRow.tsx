import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PixelFrame} from '../../../components/PixelFrame';
import {
  SettingsRow,
  type SettingsRowProps,
} from '../../../components/SettingsRow';
import {spacing} from '../../../theme/metrics';
import {useColors} from '../../../theme/themes';

interface SwitchRowProps extends Pick<
  SettingsRowProps,
  'icon' | 'label' | 'description'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Shown under the row while the switch is on. */
  hint?: ReactNode;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({
  isOn,
  onChange,
  hint,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <>
      <SettingsRow
        {...rowProps}
        role="switch"
        aria-checked={isOn}
        onPress={() => onChange(!isOn)}
        accessory={<PixelSwitch isOn={isOn} />}
      />
      {isOn && hint && <View style={styles.hint}>{hint}</View>}
    </>
  );
}

function PixelSwitch({isOn}: {isOn: boolean}): ReactElement {
  const colors = useColors();
  return (
    <PixelFrame
      borderColor={isOn ? colors.primaryEdge : colors.fieldBorder}
      fillColor={isOn ? colors.primary : colors.field}
      style={[styles.track, isOn && styles.trackOn]}>
      <PixelFrame
        borderColor={isOn ? colors.textOnFill : colors.fieldBorder}
        fillColor={isOn ? colors.textOnFill : colors.fieldBorder}
        style={styles.thumb}
      />
    </PixelFrame>
  );
}

const styles = StyleSheet.create({
  hint: {paddingBottom: spacing.md},
  track: {width: 48, padding: 4},
  trackOn: {alignItems: 'flex-end'},
  thumb: {width: 20, height: 20},
});
