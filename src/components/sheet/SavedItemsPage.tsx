import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useTranslator } from '@/hooks/use-language';
import { sliceCodePoints } from '@/lib/text';

import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { layout } from '../layout-styles';
import { Row } from '../Row';
import { ConfirmPage } from './ConfirmPage';
import { NamePage } from './NamePage';
import { SheetPage } from './SheetPage';

/** Leaves room for the translated "copy" suffix. */
const MAX_COPIED_NAME_LENGTH = MAX_NAME_LENGTH - 5;

interface SavedItemsPageProps<Item> {
  title: string;
  emptyMessage: string;
  items: Item[] | undefined;
  describeItem: (item: Item) => string;
  renderThumbnail: (item: Item) => ReactNode;
  onOpen: (item: Item) => void;
  /** Receives a renamed item, or a duplicate with a new id. */
  onSave: (item: Item, onSuccess: () => void) => void;
  onDelete: (item: Item, onSuccess: () => void) => void;
  onBack?: () => void;
}

/** A list of saved lineups or boards: open, rename, duplicate and delete. */
export function SavedItemsPage<Item extends { id: string; name: string }>(
  props: SavedItemsPageProps<Item>,
): ReactElement {
  const t = useTranslator();
  const [selection, setSelection] = useState<{
    item: Item;
    page: 'actions' | 'rename' | 'delete';
  } | null>(null);
  const showList = (): void => setSelection(null);

  if (!selection) {
    return (
      <SheetPage title={props.title} onBack={props.onBack} hasOwnList>
        <FlatList
          data={props.items}
          initialNumToRender={6}
          maxToRenderPerBatch={3}
          windowSize={5}
          contentContainerStyle={layout.listContent}
          ListEmptyComponent={
            props.items && (
              <EmptyState title={t('common.nothingSaved')} message={props.emptyMessage} />
            )
          }
          renderItem={({ item }) => (
            <Row
              leading={props.renderThumbnail(item)}
              title={item.name}
              subtitle={props.describeItem(item)}
              trailing={null}
              onPress={() => props.onOpen(item)}
              testID="saved-row"
              action={
                <IconButton
                  icon="ellipsis-horizontal"
                  label={t('common.optionsFor', { name: item.name })}
                  onPress={() => setSelection({ item, page: 'actions' })}
                  testID="saved-options"
                />
              }
            />
          )}
        />
      </SheetPage>
    );
  }

  const { item, page } = selection;
  if (page === 'rename') {
    return (
      <NamePage
        title={t('common.rename')}
        initialName={item.name}
        onSave={(name) => props.onSave({ ...item, name }, showList)}
        onBack={showList}
      />
    );
  }
  if (page === 'delete') {
    return (
      <ConfirmPage
        title={t('common.deleteNamed', { name: item.name })}
        message={t('common.cannotUndo')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => props.onDelete(item, showList)}
        onCancel={showList}
      />
    );
  }
  const copyName = t('common.copyOf', { name: sliceCodePoints(item.name, MAX_COPIED_NAME_LENGTH) });
  return (
    <SheetPage title={item.name} onBack={showList}>
      <View>
        <Row
          icon="create-outline"
          title={t('common.rename')}
          onPress={() => setSelection({ item, page: 'rename' })}
          testID="saved-rename"
        />
        <Row
          icon="copy-outline"
          title={t('common.duplicate')}
          onPress={() => props.onSave({ ...item, id: randomUUID(), name: copyName }, showList)}
          testID="saved-duplicate"
        />
        <Row
          icon="trash-outline"
          color="negative"
          title={t('common.delete')}
          onPress={() => setSelection({ item, page: 'delete' })}
          testID="saved-delete"
        />
      </View>
    </SheetPage>
  );
}
