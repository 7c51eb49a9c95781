import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Screen} from '../../../components/Screen';
import {GroupTitle} from '../../../components/SettingsGroup';
import {SettingsRow} from '../../../components/SettingsRow';
import {spacing} from '../../../theme/metrics';
import {Credits} from './Credits';
import {packageNotes, type LicenseNote} from './licenseNotes';
import {LicenseSheet} from './LicenseSheet';

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation();
  const [openNote, setOpenNote] = useState<LicenseNote | null>(null);
  return (
    <Screen header={{title: t('settings.licenses.title')}}>
      <FlatList
        data={packageNotes}
        keyExtractor={({name, version}) => `${name}@${version}`}
        renderItem={({item}) => (
          <PackageRow note={item} onSelect={setOpenNote} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <Credits onSelect={setOpenNote} />
            <GroupTitle title={t('settings.licenses.packages')} />
          </View>
        }
        windowSize={7}
        contentContainerStyle={styles.content}
      />
      {openNote && (
        <LicenseSheet note={openNote} onClose={() => setOpenNote(null)} />
      )}
    </Screen>
  );
}

const PackageRow = memo(function PackageRow({
  note,
  onSelect,
}: {
  note: LicenseNote;
  onSelect: (note: LicenseNote) => void;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <SettingsRow
        label={note.name}
        description={`${note.version} · ${note.license}`}
        onPress={() => onSelect(note)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {padding: spacing.md},
  header: {gap: spacing.md},
  card: {paddingVertical: 0, marginBottom: 6},
});
