import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Divider} from '../../../components/Divider';
import {FlatPressable} from '../../../components/FlatPressable';
import {spacing} from '../../../theme/metrics';
import type {ColorName} from '../../../theme/palette';

interface MenuItemProps {
  label: string;
  hint?: string;
  image: ReactElement;
  color?: ColorName;
  onPress: () => void;
}

export function MenuItem({
  label,
  hint,
  image,
  color = 'text',
  onPress,
}: MenuItemProps): ReactElement {
  return (
    <>
      <Divider />
      <FlatPressable
        aria-label={label}
        accessibilityHint={hint}
        onPress={() => onPress()}
        style={styles.item}>
        <View style={styles.image}>{image}</View>
        <View style={styles.textColumn}>
          <AppText color={color}>{label}</AppText>
          {hint !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {hint}
            </AppText>
          )}
        </View>
      </FlatPressable>
    </>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  image: {width: 48, alignItems: 'center'},
  textColumn: {flex: 1},
});
