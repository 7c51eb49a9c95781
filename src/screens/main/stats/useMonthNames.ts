import {useMemo} from 'react';
import {useFormatter} from '../../../i18n/useFormatter';

/** The short month names, from January. */
export function useMonthNames(): string[] {
  const {formatDate} = useFormatter();
  return useMemo(
    () =>
      Array.from({length: 12}, (_, index) =>
        formatDate(
          `2000-${String(index + 1).padStart(2, '0')}-01`,
          'monthOfYear',
        ),
      ),
    [formatDate],
  );
}
