import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row, type RowProps } from '@/components/Row';
import { useTranslator } from '@/hooks/use-language';
import { joinDetails } from '@/lib/text';

interface ImportRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  /** What the coach should check. */
  warning: string;
  isSelected: boolean;
  disabled?: boolean;
  onToggle: () => void;
  onEdit: () => void;
}

export function ImportRow({
  warning,
  isSelected,
  disabled,
  onToggle,
  onEdit,
  ...props
}: ImportRowProps): ReactElement {
  const t = useTranslator();
  return (
    <Row
      {...props}
      role="checkbox"
      isChecked={isSelected}
      color={isSelected ? 'ink' : 'inkMuted'}
      disabled={disabled}
      onPress={onToggle}
      testID="import-row"
      action={
        <IconButton
          icon="create-outline"
          variant="plain"
          label={joinDetails(t('common.edit'), props.title)}
          disabled={disabled}
          onPress={onEdit}
          testID="import-edit"
        />
      }
    >
      {warning ? (
        <AppText variant="label" color="warning">
          {warning}
        </AppText>
      ) : null}
    </Row>
  );
}
