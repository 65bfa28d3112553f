import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface FieldFrameProps {
  label: string;
  error?: string | null;
  children: ReactNode;
}

/** The label and error of a control that names itself to screen readers. */
export function FieldFrame({ label, error, children }: FieldFrameProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="footnote" weight="600" color="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="footnote" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
