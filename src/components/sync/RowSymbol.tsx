import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Centres `children` in the space of a row's icon. Its height keeps a row from jumping between states. */
export function RowSymbol({ children }: { children: ReactNode }) {
  return <View style={styles.symbol}>{children}</View>;
}

const styles = StyleSheet.create({
  symbol: { width: 36, height: 44, alignSelf: 'flex-start', alignItems: 'center', justifyContent: 'center' },
});
