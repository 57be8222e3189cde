import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Stack';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

/** Each label stands above its value, so that long ones and large text need no second layout. */
export function FactTable({ rows }: { rows: { label: string; value: string }[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.table}>
      {rows.map(({ label, value }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Column accessible>
            <AppText variant="label" color="primary">
              {label}
            </AppText>
            <AppText>{value}</AppText>
          </Column>
        </Fragment>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: { padding: SPACING.md, borderRadius: RADII.input, backgroundColor: colors.inputBackground },
}));
