import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

interface KeyboardAvoidingBodyProps {
  children: ReactNode;
}

/** Ends a screen's body above the keyboard. It must be a direct child of `Screen`. */
export function KeyboardAvoidingBody({ children }: KeyboardAvoidingBodyProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.body}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
