import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {CategoryBadge} from '../../../components/CategoryBadge';
import {Divider} from '../../../components/Divider';
import {Notice} from '../../../components/Notice';
import {useRecord} from '../../../context/useRecords';
import {useDownloadProgress} from '../../../context/useSyncStatus';
import {useVisits} from '../../../context/useVisits';
import type {LifeRecord, Visit} from '../../../domain/types';
import {describeDistrict} from '../../../i18n/describeDistrict';
import {useFormatter} from '../../../i18n/useFormatter';
import type {LocalUnlock} from '../../../services/account/accountState';
import {DetailRow} from './DetailRow';

/** When an entry was unlocked, and by which record or district. */
export function UnlockCard({unlock}: {unlock: LocalUnlock}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  return (
    <Card
      title={t('book.detail.unlocked')}
      accessory={
        <AppText variant="label" color="success">
          {formatDate(unlock.unlockedAt)}
        </AppText>
      }>
      {unlock.triggerId !== null && (
        <>
          <Divider />
          <Trigger triggerId={unlock.triggerId} />
        </>
      )}
      {unlock.isProvisional && (
        <Notice
          tone="warning"
          icon="clock"
          title={t('book.detail.provisional.title')}
          message={t('book.detail.provisional.message')}
        />
      )}
    </Card>
  );
}

/** A cumulative entry can be triggered by a record or by a visit, so both are looked up. */
function Trigger({triggerId}: {triggerId: string}): ReactElement {
  const {t} = useTranslation();
  const record = useRecord(triggerId);
  const visit = useVisits().find(({id}) => id === triggerId);
  const absenceReason = useDownloadProgress() ? 'downloading' : 'deleted';
  const state = (record && 'record') ?? (visit && 'district') ?? absenceReason;
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {t(`book.detail.trigger.${state}`)}
      </AppText>
      {record && <RecordTrigger record={record} />}
      {visit && <VisitTrigger visit={visit} />}
    </>
  );
}

function RecordTrigger({record}: {record: LifeRecord}): ReactElement {
  const {formatDate, formatDistance} = useFormatter();
  const navigation = useNavigation();
  const {id, categoryId, title, date, distanceKm} = record;
  return (
    <DetailRow
      badge={<CategoryBadge categoryId={categoryId} size={48} />}
      title={title}
      subtitle={[formatDate(date), distanceKm && formatDistance(distanceKm)]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('EditRecord', {recordId: id})}
    />
  );
}

function VisitTrigger({visit}: {visit: Visit}): ReactElement {
  const {t} = useTranslation();
  const {formatDate, language} = useFormatter();
  const navigation = useNavigation();
  return (
    <DetailRow
      badge={<CategoryBadge categoryId="region" size={48} />}
      title={describeDistrict(t, language, visit)}
      subtitle={t('book.detail.trigger.firstVisit', {
        date: formatDate(visit.firstVisitedOn),
      })}
      onPress={() =>
        navigation.navigate('Tabs', {screen: 'Regions'}, {pop: true})
      }
    />
  );
}
