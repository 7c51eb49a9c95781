import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FirstLoadState} from '../../../components/FirstLoadState';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {useAccountState} from '../../../context/useAccount';
import type {AccountState} from '../../../services/account/accountState';
import {ProvinceList} from './ProvinceList';

/** The visits are pulled after the book, and an account with a region unlock has at least one. */
function areVisitsLoaded({book, visits}: AccountState): boolean {
  return (
    visits.length > 0 ||
    (book !== null &&
      book.unlocks.every(({triggerType}) => triggerType !== 'region'))
  );
}

export function RegionsScreen(): ReactElement {
  const {t} = useTranslation();
  const isLoaded = useAccountState(areVisitsLoaded);
  return (
    <Screen isTab header={{title: t('common.tabs.regions')}}>
      {isLoaded ? (
        <ProvinceList />
      ) : (
        <ScrollContent>
          <FirstLoadState />
        </ScrollContent>
      )}
    </Screen>
  );
}
