import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Sprite} from '../../components/Sprite';

/** Continues the native launch screen while the stored session is read. */
export function LaunchScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Sprite name="logo" />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
