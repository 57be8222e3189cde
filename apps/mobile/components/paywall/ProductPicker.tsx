import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { Paywall } from '@/hooks/usePaywallScreen';
import { createStyles } from '@/hooks/useTheme';
import type { Product, ProductId } from '@/lib/services/billing';

const PRODUCT_LABELS: Record<ProductId, { name: string; term: string }> = {
  pro_annual: { name: 'Annual', term: 'a year' },
  pro_monthly: { name: 'Monthly', term: 'a month' },
};

/** "Save 33%", against twelve monthly payments. Rounded down, so that it never overstates. */
function describeSaving(product: Product, products: Product[]): string | null {
  const monthly = products.find(({ id }) => id === 'pro_monthly');
  if (product.id !== 'pro_annual' || !monthly) return null;
  const percentage = Math.floor(100 * (1 - product.price / (12 * monthly.price)));
  return percentage > 0 ? `Save ${percentage}%` : null;
}

export function ProductPicker({ products, selectedProduct, selectProduct }: Paywall): ReactElement {
  const styles = useStyles();
  const flexDirection = useIsNarrowLayout() ? 'column' : 'row';
  return (
    <View role="radiogroup" aria-label="Plan" style={{ flexDirection, gap: SPACING.sm }}>
      {products.map((product) => {
        const { name, term } = PRODUCT_LABELS[product.id];
        const saving = describeSaving(product, products);
        const isSelected = product === selectedProduct;
        return (
          <Touchable
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={[name, `${product.priceText} ${term}`, saving].filter(Boolean).join(', ')}
            onPress={() => selectProduct(product.id)}
            style={[styles.product, flexDirection === 'row' && styles.column, isSelected && styles.selected]}
          >
            <Row style={styles.line}>
              <AppText variant="row">{name}</AppText>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primary' : 'onSurfaceMuted'}
              />
            </Row>
            <AppText variant="title">{product.priceText}</AppText>
            <Row wrap style={styles.line}>
              <AppText variant="caption" color="onSurfaceMuted">
                {term}
              </AppText>
              {saving && <Badge tone="success" label={saving} />}
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  product: {
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.surfaceOutline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  column: { flex: 1 },
  selected: { borderColor: colors.primary },
  line: { justifyContent: 'space-between', alignContent: 'center', minHeight: 26 },
}));
