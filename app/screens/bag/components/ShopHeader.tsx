import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/CardSegment';
import { IconBadge } from '@/components/IconBadge';
import { SHOP_APPEARANCE } from '@/constants/appearance';
import type { Shop } from '@/domain/items';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

interface ShopHeaderProps {
  shop: Shop;
  itemCount: number;
}

export const ShopHeader = memo(function ShopHeader({
  shop,
  itemCount,
}: ShopHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  return (
    <CardSegment isFirst>
      <View style={styles.row}>
        {!isStacked && <IconBadge {...SHOP_APPEARANCE[shop]} size={38} />}
        <AppText role="heading" variant="subheading" style={styles.title}>
          {t(`shops.${shop}`)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {itemCount}
        </AppText>
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  title: { flex: 1 },
});
