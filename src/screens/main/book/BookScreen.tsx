import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FirstLoadState} from '../../../components/FirstLoadState';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {Sprite} from '../../../components/Sprite';
import {useBook, type Book} from '../../../context/useBook';
import {spacing} from '../../../theme/metrics';
import {useFocusedValue} from '../../../utils/useFocusedValue';
import {BookList} from './BookList';

/** Lags behind a save, so that the unlock overlay is painted before the slots behind it update. */
function useShownBook(): Book {
  const book = useFocusedValue(useBook());
  const deferredBook = useDeferredValue(book);
  // Each downloaded page restarts a deferred render, so the first book is shown at once.
  return deferredBook.isLoaded ? deferredBook : book;
}

export function BookScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const book = useShownBook();
  const accessory = (
    <>
      {book.isLoaded && <Streak dayCount={book.streakDayCount} />}
      <IconButton
        icon="plus"
        label={t('book.addRecord')}
        onPress={() => navigation.navigate('NewRecord')}
      />
    </>
  );
  return (
    <Screen isTab header={{title: t('common.tabs.book'), accessory}}>
      {book.isLoaded ? (
        <BookList book={book} />
      ) : (
        <ScrollContent>
          <FirstLoadState />
        </ScrollContent>
      )}
    </Screen>
  );
}

function Streak({dayCount}: {dayCount: number}): ReactElement {
  const {t} = useTranslation();
  const days = t('common.dayCount', {count: dayCount});
  return (
    <View
      accessible
      role="img"
      aria-label={t('book.streak', {days})}
      style={styles.streak}>
      <Sprite name={dayCount > 0 ? 'flame' : 'flameOff'} />
      <AppText
        variant="heading"
        color={dayCount > 0 ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1}>
        {days}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  streak: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
