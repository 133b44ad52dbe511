import { View } from 'react-native';

import { formatPence } from '../../../domain/core/money';
import type { PreviewDocument } from '../../../domain/pay/contracts';
import { formatWorkSummary } from '../../../domain/pay/format-pay';
import { AppText } from '../../shared/AppText';
import { RowLabel } from '../../shared/controls/RowLabel';
import { Card } from '../../shared/layout/Card';
import { ExpandableRows } from '../ExpandableRows';

export function PreviewDocumentsCard({ label, documents }: { label: string; documents: PreviewDocument[] }) {
  if (documents.length === 0) return null;
  return (
    <Card label={label}>
      <ExpandableRows
        items={documents}
        renderRow={(document) => (
          <View className="flex-row gap-3">
            <RowLabel title={document.name} description={formatWorkSummary(document)} />
            <AppText variant="button">{formatPence(document.totalPence)}</AppText>
          </View>
        )}
      />
    </Card>
  );
}
