import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet, spacing, Text } from '../../../design-system';

export interface Licence {
  subject: string;
  name: string;
  /** The copyright notices and the terms, word for word. */
  paragraphs: string[];
}

interface LicenceSheetProps {
  licence: Licence;
  onClose(): void;
}

export function LicenceSheet({ licence, onClose }: LicenceSheetProps): ReactElement {
  return (
    <Sheet title={licence.subject} onClose={onClose}>
      {/* tabIndex lets a hardware keyboard scroll the text. */}
      <View tabIndex={0} style={styles.paragraphs}>
        {licence.paragraphs.map(paragraph => (
          <Text key={paragraph} variant="caption">
            {paragraph}
          </Text>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: spacing.md } });
