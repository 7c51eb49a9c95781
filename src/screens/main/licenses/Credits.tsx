import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '../../../components/SettingsGroup';
import {SettingsRow} from '../../../components/SettingsRow';
import {boundaryNote, fontNote, type LicenseNote} from './licenseNotes';

const credits = [
  {key: 'font', icon: 'edit', note: fontNote},
  {key: 'qualifications', icon: 'document', note: null},
  {key: 'districts', icon: 'pin', note: null},
  {key: 'boundaries', icon: 'globe', note: boundaryNote},
  {key: 'logos', icon: 'user', note: null},
] as const;

export function Credits({
  onSelect,
}: {
  onSelect: (note: LicenseNote) => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <SettingsGroup title={t('settings.licenses.credits')}>
      {credits.map(({key, icon, note}) => (
        <SettingsRow
          key={key}
          icon={icon}
          label={t(`settings.licenses.${key}.name`)}
          description={t(`settings.licenses.${key}.description`)}
          onPress={note ? () => onSelect(note) : undefined}
        />
      ))}
    </SettingsGroup>
  );
}
