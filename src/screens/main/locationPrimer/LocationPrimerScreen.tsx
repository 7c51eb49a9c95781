import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {SceneIntro} from '../../../components/SceneIntro';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {useAccount} from '../../../context/useAccount';
import {useServices} from '../../../context/useServices';
import {ignoreServiceError} from '../../../services/errors';
import {spacing} from '../../../theme/metrics';
import {useAsyncAction} from '../../../utils/useAsyncAction';

const facts = [
  {key: 'namesOnly', icon: 'shield'},
  {key: 'whileOpen', icon: 'eye'},
  {key: 'daily', icon: 'calendar'},
  {key: 'anyTime', icon: 'target'},
] as const;

export function LocationPrimerScreen(): ReactElement {
  const {t} = useTranslation();
  const {preferences} = useServices();
  const {regions} = useAccount();
  const {activeName, runAction} = useAsyncAction<'allow' | 'skip'>();

  // After a failed write the primer still closes, and it shows again at the next launch.
  const closePrimer = (): Promise<void> =>
    preferences.update({isPrimerShown: true}).catch(ignoreServiceError);
  const requestPermission = async (): Promise<void> => {
    await regions.requestPermission();
    await closePrimer();
  };

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('regions.primer.allow')}
            isBusy={activeName === 'allow'}
            onPress={() => void runAction('allow', requestPermission)}
          />
          <Button
            label={t('regions.primer.skip')}
            variant="secondary"
            onPress={() => void runAction('skip', closePrimer)}
          />
        </>
      }>
      <ScrollContent contentContainerStyle={styles.content}>
        <SceneIntro
          scene="sceneLocation"
          title={t('regions.primer.title')}
          message={t('regions.primer.message')}
        />
        <Card style={styles.card}>
          {facts.map(({key, icon}) => (
            <View key={key} accessible style={styles.fact}>
              <Icon name={icon} color="accent" />
              <View style={styles.factText}>
                <AppText variant="label">
                  {t(`regions.primer.facts.${key}.title`)}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {t(`regions.primer.facts.${key}.message`)}
                </AppText>
              </View>
            </View>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  card: {gap: spacing.lg},
  fact: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  factText: {flex: 1, gap: 2},
});
