import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountContents} from '../../../components/AccountContents';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/ProgressBar';
import {SceneIntro} from '../../../components/SceneIntro';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {
  useDownloadProgress,
  type DownloadProgress,
} from '../../../context/useSyncStatus';
import {useExport} from './useExport';

const FORMATS = ['json', 'csv'] as const;

export function ExportScreen(): ReactElement {
  const {t} = useTranslation();
  const progress = useDownloadProgress();
  const {activeFormat, failedFormat, exportFile} = useExport();
  const submitKey = progress ? 'submitIncomplete' : 'submit';
  return (
    <Screen header={{title: t('settings.export.label')}}>
      <ScrollContent>
        {progress ? (
          <IncompleteDownloadNotice {...progress} />
        ) : (
          <Card>
            <SceneIntro scene="sceneRecords" />
            <AccountContents />
            <AppText variant="caption" color="textSecondary" isCentered>
              {t('settings.export.message')}
            </AppText>
          </Card>
        )}
        {FORMATS.map(format => (
          <Card key={format} title={t(`settings.export.${format}.title`)}>
            <AppText color="textSecondary">
              {t(`settings.export.${format}.description`)}
            </AppText>
            {failedFormat === format && (
              <Notice tone="error" message={t('settings.export.failed')} />
            )}
            <Button
              variant={progress ? 'secondary' : 'primary'}
              icon={progress ? undefined : 'download'}
              label={t(`settings.export.${format}.${submitKey}`)}
              isBusy={activeFormat === format}
              onPress={() => exportFile(format)}
            />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

function IncompleteDownloadNotice({
  downloadedCount,
  totalCount,
}: DownloadProgress): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('settings.export.incompleteTitle')}
      message={
        totalCount
          ? t('settings.export.incomplete', {downloadedCount, totalCount})
          : t('settings.export.notDownloaded')
      }>
      {totalCount ? (
        <ProgressBar
          current={downloadedCount}
          target={totalCount}
          color="warning"
        />
      ) : null}
    </Notice>
  );
}
