import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberedStep } from '../../components/ui/NumberedStep';

interface SetupStepProps {
  number: number;
  text: string;
  /** The step's picture or button. */
  children: ReactNode;
}

export function SetupStep({
  number,
  text,
  children,
}: SetupStepProps): ReactElement {
  return (
    <View style={styles.step}>
      <NumberedStep number={number}>{text}</NumberedStep>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: 10, marginBottom: 10 },
});
