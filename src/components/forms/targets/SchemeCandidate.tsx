import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';
import { useOpenTarget } from '../../../hooks/useOpenTarget';
import { AppText, CONTROL_FONT_SCALE } from '../../ui/AppText';
import { Button } from '../../ui/Button';

const NOTE_BY_STATUS = {
  untested: { text: 'Not tested yet', color: 'onSurfaceVariant' },
  opened: { text: 'Opened an app', color: 'primary' },
  failed: { text: 'Didn’t open', color: 'error' },
} as const;

interface SchemeCandidateProps {
  scheme: string;
  onUse(scheme: string): void;
}

export function SchemeCandidate({
  scheme,
  onUse,
}: SchemeCandidateProps): ReactElement {
  const openTarget = useOpenTarget();
  const [status, setStatus] = useState<keyof typeof NOTE_BY_STATUS>('untested');
  const note = NOTE_BY_STATUS[status];
  useAnnouncement(status === 'untested' ? undefined : note.text);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText numberOfLines={2} maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
          {scheme}
        </AppText>
        <AppText
          variant="secondary"
          color={note.color}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        >
          {note.text}
        </AppText>
      </View>
      <Button
        label="Test"
        accessibilityLabel={`Test ${scheme}`}
        variant="plain"
        isSmall
        onPress={async () =>
          setStatus((await openTarget(scheme)) ? 'opened' : 'failed')
        }
      />
      <Button
        label="Use"
        accessibilityLabel={`Use ${scheme}`}
        variant={status === 'opened' ? 'primary' : 'text'}
        isSmall
        onPress={() => onUse(scheme)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 8,
    paddingLeft: 16,
  },
  text: { flex: 1 },
});
