import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../../components/Icon';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {SettingsGroup} from '../../../components/SettingsGroup';
import {SettingsRow} from '../../../components/SettingsRow';
import {useErrorToast} from '../../../components/useErrorToast';
import {usePreferences} from '../../../context/usePreferences';
import {useServices} from '../../../context/useServices';
import {spacing} from '../../../theme/metrics';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'ko', 'en'] as const;

export function AppearanceGroup(): ReactElement {
  const {t} = useTranslation();
  const {preferences} = useServices();
  const {theme, language} = usePreferences();
  const showError = useErrorToast();
  return (
    <SettingsGroup title={t('settings.appearance')}>
      <ChoiceRow
        icon="moon"
        label={t('settings.theme.label')}
        options={THEMES.map(value => ({
          value,
          label: t(`settings.theme.${value}`),
        }))}
        value={theme}
        onChange={value => preferences.update({theme: value}).catch(showError)}
      />
      <ChoiceRow
        icon="globe"
        label={t('settings.language.label')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        value={language}
        onChange={value =>
          preferences.update({language: value}).catch(showError)
        }
      />
    </SettingsGroup>
  );
}

function ChoiceRow<Value extends string>({
  icon,
  ...controlProps
}: ComponentProps<typeof SegmentedControl<Value>> & {
  icon: IconName;
}): ReactElement {
  return (
    <View style={styles.row}>
      <SettingsRow icon={icon} label={controlProps.label} />
      <SegmentedControl {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({row: {paddingBottom: spacing.md}});
