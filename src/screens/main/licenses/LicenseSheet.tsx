import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Sheet} from '../../../components/Sheet';
import {spacing} from '../../../theme/metrics';
import {getLicenseText, type LicenseNote} from './licenseNotes';

interface LicenseSheetProps {
  note: LicenseNote;
  onClose: () => void;
}

export function LicenseSheet({note, onClose}: LicenseSheetProps): ReactElement {
  return (
    <Sheet title={note.license} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="bodyStrong">{`${note.name} ${note.version}`}</AppText>
        {note.copyright !== '' && (
          <AppText variant="caption">{note.copyright}</AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {getLicenseText(note)}
        </AppText>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, padding: spacing.xs},
});
