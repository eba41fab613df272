import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/contexts/ThemeContext';

import { Mascot } from './Mascot';
import type { MascotProps } from './Mascot';

interface MascotDiscProps extends MascotProps {
  /** Defaults to the theme's mascotBackground. */
  backgroundColor?: string;
}

/** The mascot on a light disc of diameter `size`, safe on any background. */
export function MascotDisc({
  pose,
  size,
  backgroundColor,
}: MascotDiscProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: backgroundColor ?? colors.mascotBackground,
        },
      ]}
    >
      <Mascot pose={pose} size={Math.round(size * 0.86)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
