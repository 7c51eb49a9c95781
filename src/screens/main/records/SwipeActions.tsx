import {makeStyles} from '@rneui/themed';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {SwipeRow} from 'react-native-swipe-list-view';
import {AppText} from '../../../components/AppText';
import {FlatPressable} from '../../../components/FlatPressable';
import {Icon, type IconName} from '../../../components/Icon';
import {spacing} from '../../../theme/metrics';
import type {ColorName} from '../../../theme/palette';
import {useColors} from '../../../theme/themes';
import type {SwipeGroup} from './useSwipeGroup';

const ACTION_WIDTH = 80;

// The library's default of 2 pt turns a slightly unsteady tap into a swipe.
const SWIPE_THRESHOLD = 12;

// The library's types predate React 18, which stopped implying `children`.
declare module 'react-native-swipe-list-view' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- declaration merging needs the same type parameter
  interface IPropsSwipeRow<T> {
    children: [ReactElement, ReactElement];
  }
}

export interface SwipeAction {
  label: string;
  icon: IconName;
  fillColor: ColorName;
  onPress: () => void;
}

interface SwipeActionsProps {
  group: SwipeGroup;
  actions: readonly SwipeAction[];
  children: ReactNode;
}

/** Reveals `actions` when `children` is swiped left. They are mounted only while they can be seen. */
export function SwipeActions({
  group,
  actions,
  children,
}: SwipeActionsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const rowRef = useRef<SwipeRow<unknown>>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const openOffset = -ACTION_WIDTH * actions.length;

  // A row that a sync removes during its swipe would leave the list locked.
  useEffect(
    () => (isRevealed ? () => group.setScrollEnabled(true) : undefined),
    [group, isRevealed],
  );

  const revealActions = (): void => {
    setIsRevealed(true);
    group.setOpenRow(rowRef.current);
  };

  return (
    <SwipeRow
      ref={rowRef}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      directionalDistanceChangeThreshold={SWIPE_THRESHOLD}
      rightOpenValue={openOffset}
      stopRightSwipe={openOffset}
      swipeToOpenPercent={25}
      friction={12}
      tension={90}
      restDisplacementThreshold={1}
      restSpeedThreshold={1}
      setScrollEnabled={group.setScrollEnabled}
      swipeGestureBegan={revealActions}
      onRowOpen={revealActions}
      onRowDidClose={() => setIsRevealed(false)}>
      <View style={styles.actions}>
        {isRevealed &&
          actions.map(({label, icon, fillColor, onPress}) => (
            <FlatPressable
              key={label}
              onPress={() => {
                group.setOpenRow(null);
                onPress();
              }}
              style={[styles.action, {backgroundColor: colors[fillColor]}]}>
              <Icon name={icon} color="textOnFill" />
              <AppText variant="label" color="textOnFill" isCentered>
                {label}
              </AppText>
            </FlatPressable>
          ))}
      </View>
      <View style={styles.content}>
        {children}
        {/* A tap on an open row closes it instead of reaching the row's own controls. */}
        {isRevealed && (
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => group.setOpenRow(null)}
          />
        )}
      </View>
    </SwipeRow>
  );
}

const useStyles = makeStyles(({colors}) => ({
  actions: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end'},
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  content: {backgroundColor: colors.card},
}));
