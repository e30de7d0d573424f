import { useState, type ReactElement } from 'react';
import { SheetRowView } from '@/components/panel/catering/SheetRowView';
import { GroupedList, type RowGroup } from '@/components/panel/GroupedList';
import { GroupHeader } from '@/components/panel/GroupHeader';
import { Text } from '@/components/ui/Text';
import type {
  CateringSheet,
  SheetRow,
  SheetSection,
} from '@/domain/catering/buildSheet';

type SheetListProps = { sheet: CateringSheet; header: ReactElement };

function listRowGroups({
  id,
  heading,
  tables,
}: SheetSection): RowGroup<SheetRow>[] {
  return [
    { id, title: <Text variant="heading">{heading}</Text>, rows: [] },
    ...tables.map((table) => ({
      id: `${id}/${table.id}`,
      header: <GroupHeader title={table.caption} tone="primary" />,
      rows: table.rows.map((row) => ({ ...row, id: `${id}/${row.id}` })),
    })),
  ];
}

export function SheetList({ sheet, header }: SheetListProps) {
  const [expandedRowIds, setExpandedRowIds] = useState<string[]>([]);
  return (
    <GroupedList
      header={header}
      groups={sheet.sections.flatMap(listRowGroups)}
      renderRow={(row) => (
        <SheetRowView
          row={row}
          isExpanded={expandedRowIds.includes(row.id)}
          onExpand={() => setExpandedRowIds([...expandedRowIds, row.id])}
        />
      )}
    />
  );
}
