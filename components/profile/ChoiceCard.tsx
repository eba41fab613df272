import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';

import { AppText } from '../AppText';
import { TouchableCard } from '../Card';
import { CheckMark } from '../CheckMark';
import { IconBadge } from '../IconBadge';
import { RowContent } from '../RowContent';

interface ChoiceCardProps {
  role: 'checkbox' | 'radio';
  icon: IconName;
  title: string;
  description?: string;
  isSelected: boolean;
  /** Lays the card out as one cell of a two-column grid. */
  isTile?: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  role,
  isSelected,
  isTile = false,
  onPress,
  ...content
}: ChoiceCardProps): ReactElement {
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const iconTone = isSelected
    ? { container: colors.primary, foreground: colors.onPrimary }
    : 'primary';
  const checkMark = <CheckMark isChecked={isSelected} />;
  return (
    <TouchableCard
      role={role}
      aria-checked={isSelected}
      tone={isSelected ? 'primary' : undefined}
      onPress={onPress}
      style={[
        styles.card,
        isTile && styles.tile,
        isCompact && !isStacked && styles.compactCard,
        { borderColor: isSelected ? colors.primary : colors.surface },
      ]}
    >
      {isTile ? (
        <>
          <View style={styles.tileHeader}>
            <IconBadge
              icon={content.icon}
              tone={iconTone}
              size={isCompact ? 30 : 44}
            />
            {checkMark}
          </View>
          <AppText variant={isCompact ? 'captionBold' : 'rowTitle'}>
            {content.title}
          </AppText>
        </>
      ) : (
        <RowContent {...content} iconTone={iconTone} trailing={checkMark} />
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, padding: 13 },
  tile: { flexBasis: '40%', flexGrow: 1, minHeight: 112, gap: 8 },
  compactCard: { minHeight: 0, padding: 9, gap: 4 },
  tileHeader: { flexDirection: 'row', justifyContent: 'space-between' },
});
