import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/layout';
import { createThemedStyles } from '@/theme/ThemeContext';

/** A screen without a header, for states that have no navigator. */
export function BlankScreen({ children }: { children: ReactNode }) {
  return <View style={useStyles().screen}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, padding: SCREEN_MARGIN, backgroundColor: colors.background },
}));
