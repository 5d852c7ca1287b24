import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SEARCH_FROM, useSearch } from '../../hooks/shared/useSearch';
import { space } from '../../theme';
import { Screen } from '../frames/Screen';
import { Button } from '../shared/Button';
import { EmptyState, NOTHING_FOUND } from '../shared/EmptyState';
import { OptionRow } from '../shared/OptionRow';
import { SearchBox } from '../shared/SearchBox';
import { TextButton } from '../shared/TextButton';
import type { Option } from './ChoiceField';

interface Props {
  title: string;
  options: Option[];
  /** Says why there is nothing to choose from. */
  whenNone: string;
  chosen: string[];
  multiple?: boolean;
  onChange: (chosen: string[]) => void;
  onClose: () => void;
}

/** A searchable list to choose from, for when there can be hundreds of options. */
export function OptionList({
  title,
  options,
  whenNone,
  chosen,
  multiple,
  onChange,
  onClose,
}: Props): ReactElement {
  const { query, setQuery, found } = useSearch(
    options,
    (option) => `${option.label} ${option.detail ?? ''}`,
  );
  const isChosen = new Set(chosen);
  const unchosen = found.map((option) => option.value).filter((value) => !isChosen.has(value));

  function toggle(value: string): void {
    if (!multiple) onChange([value]);
    else
      onChange(
        isChosen.has(value) ? chosen.filter((other) => other !== value) : [...chosen, value],
      );
  }

  const allOrNone =
    unchosen.length > 0 ? (
      <TextButton label="Select all" onPress={() => onChange([...chosen, ...unchosen])} />
    ) : (
      <TextButton label="Clear" onPress={() => onChange([])} />
    );

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen
        title={title}
        onBack={onClose}
        headerEnd={multiple && allOrNone}
        footer={multiple && <Button label={`Done (${chosen.length})`} onPress={onClose} />}
      >
        {options.length >= SEARCH_FROM && (
          <View style={styles.search}>
            <SearchBox placeholder="Search" value={query} onChange={setQuery} />
          </View>
        )}
        <FlashList
          data={found}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => (
            <OptionRow
              role={multiple ? 'checkbox' : 'radio'}
              label={item.label}
              detail={item.detail}
              checked={isChosen.has(item.value)}
              onPress={() => toggle(item.value)}
            />
          )}
          ListEmptyComponent={
            query ? (
              <EmptyState {...NOTHING_FOUND} />
            ) : (
              <EmptyState icon="list" title="Nothing to choose" text={whenNone} />
            )
          }
          contentContainerStyle={styles.list}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingTop: space.gap },
  list: { paddingHorizontal: space.gutter, paddingVertical: space.tight },
});
